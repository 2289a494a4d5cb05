/** The row that leads here from the Map's menu and the Journal's. */
export const ADD_FROM_PHOTOS = {
  icon: 'layers',
  title: 'Add from photos',
  subtitle: 'Turn a holiday’s photos into entries',
} as const;
