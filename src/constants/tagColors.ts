export const TAG_COLORS = [
  { name: 'Tomato', hex: '#E5484D' },
  { name: 'Blueberry', hex: '#3E7BFA' },
  { name: 'Basil', hex: '#2F9E5B' },
  { name: 'Saffron', hex: '#E0A106' },
  { name: 'Aubergine', hex: '#8E4EC6' },
  { name: 'Mint', hex: '#12A594' },
  { name: 'Carrot', hex: '#F0741F' },
  { name: 'Raspberry', hex: '#D6409F' },
  { name: 'Cinnamon', hex: '#A36A3E' },
  { name: 'Oyster', hex: '#7C8794' },
] as const;
