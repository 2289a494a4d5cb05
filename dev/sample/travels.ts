import { meal, tagged } from './meals';
import type { SamplePlace } from './types';

/** Porto, Japan, Italy, Paris, and New York with Mexico City. Japan was a year ago today, leap year or not. */
// prettier-ignore
export const TRAVELS: SamplePlace[] = [
  { name: 'Adega da Ribeira Velha', lat: 41.1411, lng: -8.6131, cuisine: 'Portuguese', dishes: [
    ...meal(35, '20:45', ['Rui'], ['Caldo verde', 4, 3, 'soup'], ['Posta mirandesa', 5, 21, 'steak'], ['Tawny port', 4, 5, 'wine']),
    ...meal(33, '13:15', ['Rui'], ['Francesinha', 4, 12, 'sandwich', { kcal: 1300, notes: 'Plan nothing for the afternoon.' }]),
  ] },
  { name: 'Confeitaria das Flores', lat: 41.1449, lng: -8.6121, category: 'pastry', dishes: [
    ...meal(34, '09:30', ['Rui'], ['Pastel de nata', 3, 1.3, 'tart', tagged('sweet')]),
  ] },

  { name: '麺屋 こがね', latinName: 'Menya Kogane', lat: 35.6938, lng: 139.7021, cuisine: 'Japanese, Ramen', currency: 'JPY', favourite: true, dishes: [
    ...meal(369, '21:10', ['Ana'], ['Shio ramen', 4, 1000, 'noodles']),
    ...meal(365, '12:20', ['Ana'], ['豚骨ラーメン', 5, 1100, 'noodles', { kcal: 720, notes: 'Buy a ticket at the machine, and ask for the noodles firm.' }], ['Gyoza', 4, 400, 'dumpling']),
  ] },
  { name: 'Sushi Asahi', lat: 35.6654, lng: 139.7706, cuisine: 'Japanese, Sushi', currency: 'JPY', dishes: [
    ...meal(366, '07:40', ['Ana'], ['Omakase nigiri', 5, 6800, 'sushi', { pictures: ['sushi', 'bento'], notes: 'Queued from six. The chūtoro was worth it.' }], ['Miso soup', 4, 300, 'soup']),
  ] },
  { name: 'Curry Hoshi', lat: 35.6959, lng: 139.7577, cuisine: 'Japanese', currency: 'JPY', dishes: [
    ...meal(368, '12:45', ['Ana'], ['Katsu curry', 5, 1200, 'curry']),
    ...meal(367, '18:30', ['Ana'], ['Karaage', 4, 650, 'chicken'], ['Onigiri', 4, 200, 'onigiri', tagged('cheap eats')]),
  ] },
  { name: 'Tako Maru', lat: 34.6665, lng: 135.5048, category: 'fast_food', cuisine: 'Japanese', currency: 'JPY', dishes: [
    ...meal(363, '16:30', ['Ana'], ['Takoyaki', 4, 600, 'falafel', tagged('cheap eats')], ['Hanami dango', 3, 200, 'dango', tagged('sweet')]),
  ] },
  { name: 'うどん 月見', latinName: 'Udon Tsukimi', lat: 34.6689, lng: 135.5019, cuisine: 'Japanese', currency: 'JPY', dishes: [
    ...meal(362, '12:10', ['Ana'], ['Kitsune udon', 5, 780, 'noodles', { kcal: 480, tags: ['cheap eats'], notes: 'Eight seats down an alley. The best broth of the trip.' }], ['Ebi tempura', 5, 450, 'prawn']),
  ] },
  { name: 'Soba Kiri', lat: 35.0036, lng: 135.7745, cuisine: 'Japanese', dishes: [], notes: 'For next time. Closed on Mondays.' },

  { name: 'Osteria del Vicolo Stretto', lat: 41.8893, lng: 12.4712, cuisine: 'Italian', dishes: [
    ...meal(623, '20:30', ['Ana'], ['Bucatini all’amatriciana', 5, 13, 'pasta', tagged('date night')], ['Saltimbocca', 4, 17, 'steak'], ['Tiramisu', 5, 6, 'cake', tagged('sweet')]),
    ...meal(621, '13:20', ['Ana'], ['Spaghetti carbonara', 5, 12, 'pasta'], ['Pizza diavola', 3, 9, 'pizza', tagged('spicy')]),
  ] },
  { name: 'Gelateria Tre Scalini', lat: 41.8991, lng: 12.4742, category: 'ice_cream', dishes: [
    ...meal(622, '16:40', ['Ana'], ['Pistachio gelato', 5, 3.5, 'gelato', tagged('sweet')]),
  ] },
  { name: 'Trattoria dei Portici', lat: 44.4952, lng: 11.3465, cuisine: 'Italian', dishes: [
    ...meal(620, '20:00', ['Ana', 'Marta'], ['Tagliatelle al ragù', 5, 14, 'pasta'], ['Lambrusco', 3, 4.5, 'wine']),
    ...meal(619, '12:45', ['Ana', 'Marta'], ['Tortellini in brodo', 4, 15, 'soup'], ['Tiramisu', 4, 6, 'cake', tagged('sweet')]),
  ] },

  { name: 'Le Comptoir Vert', lat: 48.8574, lng: 2.3589, cuisine: 'French', dishes: [
    ...meal(773, '20:00', ['Mum'], ['French onion soup', 3, 9, 'soup'], ['Bœuf bourguignon', 4, 19, 'stew'], ['Crème caramel', 3, 7, 'custard', tagged('sweet')]),
  ] },
  { name: 'Boulangerie du Petit Canal', lat: 48.8712, lng: 2.3641, category: 'bakery', cuisine: 'French', dishes: [
    ...meal(772, '12:30', ['Mum'], ['Jambon-beurre', 4, 5, 'baguette', tagged('cheap eats')]),
    ...meal(771, '08:20', ['Mum'], ['Croissant au beurre', 5, 1.5, 'croissant', tagged('breakfast', 'cheap eats')]),
  ] },
  { name: 'Chez Odile', lat: 48.8531, lng: 2.3734, cuisine: 'French', dishes: [], tags: ['date night'], notes: 'The soufflé has to be ordered with the starters.' },

  { name: 'Orchard Street Diner', lat: 40.7191, lng: -73.9897, cuisine: 'American', currency: 'USD', dishes: [
    ...meal(1014, '08:30', [], ['Breakfast burrito', 2, 15, 'burrito', { notes: 'Cold in the middle.' }]),
    ...meal(1013, '09:00', [], ['Lox bagel', 5, 18, 'bagel', tagged('breakfast')]),
    ...meal(1012, '10:10', [], ['Buttermilk pancakes', 3, 16, 'pancakes', tagged('breakfast', 'sweet')], ['Filter coffee', 2, 4, 'coffee']),
  ] },
  { name: 'Taquería La Esquina Roja', lat: 19.4152, lng: -99.1656, category: 'fast_food', cuisine: 'Mexican', currency: 'MXN', dishes: [
    ...meal(1010, '22:15', [], ['Tacos al pastor', 5, 75, 'taco', { tags: ['spicy', 'cheap eats'], notes: 'The green salsa is the hot one.' }], ['Flan', 3, 40, 'custard', tagged('sweet')]),
    ...meal(1009, '14:00', [], ['Tacos de suadero', 5, 80, 'taco', tagged('cheap eats')]),
    ...meal(1008, '13:30', [], ['Quesadilla', 4, 55, 'flatbread'], ['Tacos al pastor', 5, 75, 'taco', tagged('spicy')]),
  ] },
];
