import 'expo';

// As two scripts, these compile side by side, and the stored data is read while the screens are on their way.
void import('@/store/launch').then(({ runningStore }) => runningStore());
void import('./coreScreens.web');
