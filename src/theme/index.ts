export * from './palettes';
export * from './scales';
export * from './screenSize';
export * from './themedStyles';
export * from './type';
export * from './motion';
