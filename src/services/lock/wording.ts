export const lockWording = {
  whenForgotten: 'Delete the app and install it again',
  caveat: null as string | null,
};
