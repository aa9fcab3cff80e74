export { amount } from './amount';
export { common } from './common';
export { currencies } from './currencies';
export { navigation } from './navigation';
