export { RetestScreen as default } from '@/components/coach/RetestScreen';
