export * from './palettes';
export * from './scales';
export * from './themedStyles';
export * from './type';
