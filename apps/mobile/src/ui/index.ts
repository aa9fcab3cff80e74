export * from './Button';
export * from './haptics';
export * from './Icon';
export * from './IconButton';
export * from './motion';
export * from './Text';
export * from './theme';
export * from './Touchable';
