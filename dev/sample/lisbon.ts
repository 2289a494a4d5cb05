import { meal, tagged } from './meals';
import type { SamplePlace } from './types';

/** Where the sample journal's keeper lives. */
// prettier-ignore
export const LISBON: SamplePlace[] = [
  { name: 'Home', lat: 38.7204, lng: -9.1352, home: true, dishes: [
    ...meal(2, '20:10', ['Ana'], ['Spaghetti carbonara', 4, null, 'pasta', { notes: 'Two yolks each, and the pan off the heat.' }]),
    ...meal(26, '10:15', [], ['Pancakes', 3, null, 'pancakes', tagged('breakfast')]),
    ...meal(97, '20:30', ['Ana', 'Rui'], ['Roast chicken', 4, null, 'chicken'], ['Greek salad', 3, null, 'salad', tagged('vegetarian')]),
    ...meal(225, '19:45', [], ['Miso ramen', 2, null, 'noodles', { notes: 'The broth needs a day, not an hour.' }]),
    ...meal(470, '20:00', ['Ana'], ['Pizza margherita', 3, null, 'pizza']),
    ...meal(705, '13:20', ['Mum'], ['Bacalhau à Brás', 4, null, 'fish']),
    ...meal(940, '20:20', [], ['Lentil soup', 3, null]),
  ] },
  { name: 'Taberna da Maré', lat: 38.7096, lng: -9.1442, cuisine: 'Portuguese, Seafood', favourite: true, notes: 'Ask for the table by the window.', dishes: [
    ...meal(1, '20:15', ['Ana'],
      ['Ostras do Sado', 4, 12, 'oyster', tagged('date night')],
      ['Arroz de marisco', 5, 24, 'rice', { kcal: 680, pictures: ['rice', 'crab'], tags: ['date night'], notes: 'Soupy, full of crab and coriander. One pot is plenty for two.' }],
      ['Pudim flan', 4, 5.5, 'custard', tagged('date night', 'sweet')]),
    ...meal(64, '21:00', ['Rui'], ['Gambas al ajillo', 5, 14.5, 'prawn', { tags: ['spicy'], notes: 'Order extra bread for the oil.' }], ['Vinho verde', 4, 4, 'wine']),
    ...meal(190, '13:10', ['Mum', 'Ana'], ['Grilled sardines', 5, 13, 'fish'], ['Polvo à lagareiro', 4, 21, 'octopus'], ['Arroz de marisco', 5, 23, 'rice'], ['Pudim flan', 4, 5.5, 'custard', tagged('sweet')]),
    ...meal(430, '20:30', ['Ana'], ['Arroz de marisco', 4, 22, 'rice', tagged('date night')], ['Grilled squid', 4, 16, 'squid', tagged('date night')]),
    ...meal(800, '20:45', ['Ana'], ['Polvo à lagareiro', 5, 19, 'octopus', tagged('date night')]),
    ...meal(1090, '13:30', [], ['Bacalhau à Brás', 4, 13, 'fish']),
  ] },
  { name: 'Forno do Carmo', lat: 38.7124, lng: -9.1409, category: 'bakery', cuisine: 'Portuguese', dishes: [
    ...meal(3, '09:05', [], ['Pastel de nata', 5, 1.4, 'tart', { kcal: 210, tags: ['sweet', 'cheap eats'], notes: 'Still warm. They ring a bell when a tray comes out.' }]),
    ...meal(17, '08:40', [], ['Pastel de nata', 4, 1.4, 'tart', tagged('sweet')], ['Galão', 4, 1.8, 'coffee', tagged('breakfast')]),
    ...meal(45, '08:50', [], ['Almond croissant', 3, 2.6, 'croissant', tagged('breakfast')]),
    ...meal(150, '16:20', ['Mum'], ['Pastel de nata', 5, 1.4, 'tart', tagged('sweet')]),
    ...meal(260, '09:15', [], ['Croissant', 3, 1.9, 'croissant', tagged('breakfast')]),
    ...meal(330, '08:30', [], ['Pastel de nata', 4, 1.3, 'tart', tagged('sweet', 'cheap eats')]),
    ...meal(520, '10:00', ['Ana'], ['Pastel de nata', 4, 1.3, 'tart', tagged('sweet')]),
    ...meal(665, '09:10', [], ['Espresso', 3, 0.9, 'coffee', tagged('cheap eats')]),
    ...meal(880, '08:45', [], ['Pastel de nata', 5, 1.2, 'tart', tagged('sweet')]),
    ...meal(1060, '09:00', [], ['Pastel de nata', 4, 1.2, 'tart', tagged('sweet')]),
  ] },
  { name: 'O Balcão', lat: 38.7142, lng: -9.1372, category: 'bar', cuisine: 'Portuguese', dishes: [
    ...meal(5, '13:05', [], ['Bifana', 4, 3.5, 'sandwich', { kcal: 430, tags: ['cheap eats', 'spicy'], notes: 'Mustard and piri-piri, standing at the counter.' }]),
    ...meal(88, '12:50', ['Rui'], ['Caldo verde', 3, 2.5, null, tagged('cheap eats')], ['Bifana', 4, 3.5, null, tagged('cheap eats')]),
    ...meal(305, '23:20', ['Rui'], ['Bifana', 4, 3.2, 'sandwich', tagged('cheap eats')]),
    ...meal(560, '13:00', [], ['Caldo verde', 3, 2.3, 'soup', tagged('cheap eats')]),
    ...meal(980, '13:15', [], ['Bifana', 3, 3, 'sandwich', tagged('cheap eats')]),
  ] },
  { name: 'Ramen Lua', lat: 38.7131, lng: -9.1436, cuisine: 'Japanese, Ramen', dishes: [
    ...meal(12, '19:40', ['Marta'], ['Spicy miso ramen', 5, 14, 'noodles', tagged('spicy')], ['Gyoza', 4, 6.5, 'dumpling']),
    ...meal(170, '13:00', [], ['Shoyu ramen', 4, 13, 'noodles']),
    ...meal(345, '20:00', ['Ana'], ['Tonkotsu ramen', 4, 13.5, 'noodles', { notes: 'Good, but Tokyo has spoiled us.' }]),
    ...meal(740, '19:30', ['Marta'], ['Tonkotsu ramen', 5, 12.5, 'noodles'], ['Gyoza', 4, 6, 'dumpling']),
  ] },
  { name: 'Casa de Goa e Mar', lat: 38.7163, lng: -9.1346, cuisine: 'Indian', dishes: [
    ...meal(280, '20:30', ['Ana'], ['Chamuças', 4, 4, 'dumpling', tagged('spicy')], ['Prawn curry', 5, 13, 'curry', { tags: ['spicy', 'date night'], notes: 'Sour, hot and worth the stairs.' }], ['Garlic naan', 4, 2.5, 'flatbread']),
    ...meal(495, '20:15', ['Rui', 'Marta'], ['Pork vindaloo', 5, 12, 'curry', tagged('spicy')], ['Chana masala', 5, 9.5, 'stew', tagged('spicy', 'vegetarian')]),
    ...meal(910, '21:00', ['Ana'], ['Prawn curry', 5, 12, 'curry', tagged('spicy')]),
  ] },
  { name: 'Cais Burger', lat: 38.7073, lng: -9.1418, category: 'fast_food', cuisine: 'Burger', dishes: [
    ...meal(9, '21:30', ['Rui'], ['Double cheeseburger', 3, 11.5, 'burger', { kcal: 840, notes: 'Crispy edges, but the bun gave up halfway.' }]),
    ...meal(400, '13:30', [], ['Cheeseburger', 3, 9.5, 'burger'], ['French fries', 2, 3, 'fries']),
    ...meal(835, '22:00', ['Rui'], ['Bacon burger', 2, 10, 'burger']),
  ] },
  { name: 'Esplanada Central', lat: 38.7091, lng: -9.1366, cuisine: 'Spanish', dishes: [
    ...meal(120, '14:00', ['Mum'], ['Paella', 2, 22, 'rice', { notes: 'The menu had photos. We should have known.' }], ['Tiramisu', 1, 7, 'cake']),
  ] },
  { name: 'Horta da Sé', lat: 38.7108, lng: -9.1332, category: 'cafe', cuisine: 'Middle Eastern', dishes: [
    ...meal(7, '10:20', ['Marta'], ['Shakshuka', 5, 9.5, 'eggs', tagged('breakfast', 'vegetarian')]),
    ...meal(130, '13:00', [], ['Fig and goat’s cheese salad', 4, 10, 'salad', tagged('vegetarian')]),
    ...meal(210, '10:45', ['Marta'], ['Shakshuka', 4, 9, 'eggs', tagged('breakfast', 'vegetarian')], ['Flat white', 3, 3, 'coffee']),
    ...meal(590, '13:10', ['Marta'], ['Falafel wrap', 4, 8, 'wrap', tagged('vegetarian')]),
    ...meal(1035, '10:30', [], ['Shakshuka', 3, 8, 'eggs', tagged('breakfast', 'vegetarian')]),
  ] },
  { name: 'Queijaria Alta', lat: 38.7155, lng: -9.1451, category: 'bar', dishes: [
    ...meal(240, '19:00', ['Ana'], ['Serra da Estrela cheese', 4, 15, 'cheese', tagged('date night', 'vegetarian')], ['Red wine from the Dão', 4, 5, 'wine', tagged('date night')]),
  ] },
  { name: 'Brasa do Norte', lat: 38.7176, lng: -9.1404, cuisine: 'Portuguese', dishes: [], tags: ['date night'], notes: 'Charcoal octopus. Book a week ahead.' },
  { name: 'Sichuan da Mouraria', lat: 38.7169, lng: -9.1368, cuisine: 'Chinese', dishes: [], tags: ['spicy'], notes: 'Second floor, no sign. Ask for the mapo tofu.' },
];
