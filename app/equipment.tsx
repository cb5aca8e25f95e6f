export { EquipmentScreen as default } from '@/components/ladder/EquipmentScreen';
