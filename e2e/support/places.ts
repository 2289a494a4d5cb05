/** Where the preview starts, and spots a short walk from it. */
export const HERE = { lat: 38.7107, lng: -9.1395 };
export const NORTH = { lat: 38.7137, lng: -9.1395 };
const WEST = { lat: 38.7107, lng: -9.1435 };

/** A place for `app.open`. With no dishes, it is one to try. */
export const dishesAt = (name, position, ...dishes) => ({
  name,
  ...position,
  dishes: dishes.map(dish => ({ rating: 4, ...dish })),
});

export const THREE_PLACES = [
  dishesAt('Adega', HERE, {
    dish: 'Octopus',
    rating: 5,
    daysAgo: 300,
    tags: ['date night'],
  }),
  dishesAt('Balcão', NORTH, {
    dish: 'Lunch',
    rating: 3,
    daysAgo: 1,
    notes: 'A crispy burger',
    tags: ['cheap'],
  }),
  dishesAt('Cantina', WEST, {
    dish: 'Tiramisu',
    rating: 4,
    daysAgo: 20,
    tags: ['cheap'],
  }),
];
