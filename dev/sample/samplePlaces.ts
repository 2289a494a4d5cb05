import type { SamplePlace } from './types';

/** A made-up journal: the places and the opinions are invented. */
// prettier-ignore
export const SAMPLE_PLACES: SamplePlace[] = [
  { name: 'Taberna da Maré', lat: 38.7096, lng: -9.1442, dishes: [
    { dish: 'Arroz de marisco', rating: 5, daysAgo: 1, price: 24, kcal: 680, pictures: ['rice', 'prawn'], tags: ['date night', 'seafood'], notes: 'Soupy, full of crab and coriander. One pot is plenty for two. Ask for the table by the window.' },
    { dish: 'Ostras do Sado', rating: 4, daysAgo: 1, price: 12, pictures: ['oyster'], tags: ['seafood'] },
    { dish: 'Gambas al ajillo', rating: 5, daysAgo: 64, price: 14.5, pictures: ['prawn'], tags: ['seafood', 'spicy'], notes: 'Order extra bread for the oil.' },
    { dish: 'Pudim Abade de Priscos', rating: 4, daysAgo: 190, price: 6, pictures: ['custard'], tags: ['sweet'] },
  ] },
  { name: 'Forno do Carmo', lat: 38.7124, lng: -9.1409, dishes: [
    { dish: 'Pastel de nata', rating: 5, daysAgo: 3, price: 1.4, kcal: 210, pictures: ['tart'], tags: ['sweet', 'cheap eats'], notes: 'Still warm. They ring a bell when a tray comes out.' },
    { dish: 'Galão', rating: 4, daysAgo: 17, price: 1.8, pictures: ['coffee'], tags: ['breakfast'] },
    { dish: 'Almond croissant', rating: 3, daysAgo: 45, price: 2.6, pictures: ['croissant'], tags: ['breakfast'] },
  ] },
  { name: 'O Balcão', lat: 38.7142, lng: -9.1372, dishes: [
    { dish: 'Bifana', rating: 4, daysAgo: 5, price: 3.5, kcal: 430, pictures: ['sandwich'], tags: ['cheap eats', 'spicy'], notes: 'Mustard and piri-piri, standing at the counter.' },
    { dish: 'Caldo verde', rating: 3, daysAgo: 88, price: 2.5, pictures: ['stew'], tags: ['cheap eats'] },
  ] },
  { name: 'Casa de Goa e Mar', lat: 38.7163, lng: -9.1346, dishes: [
    { dish: 'Prawn curry', rating: 5, daysAgo: 280, price: 13, pictures: ['curry'], tags: ['spicy', 'date night'], notes: 'Sour, hot and worth the stairs.' },
    { dish: 'Chamuças', rating: 4, daysAgo: 280, price: 4, pictures: ['dumpling'], tags: ['spicy'] },
  ] },
  { name: 'Cais Burger', lat: 38.7073, lng: -9.1418, dishes: [
    { dish: 'Double cheeseburger', rating: 3, daysAgo: 9, price: 11.5, kcal: 840, pictures: ['burger'], notes: 'Crispy edges, but the bun gave up halfway.' },
  ] },
  { name: 'Esplanada Central', lat: 38.7091, lng: -9.1366, dishes: [
    { dish: 'Paella', rating: 2, daysAgo: 120, price: 22, pictures: ['rice'], notes: 'The menu had photos. We should have known.' },
  ] },
  { name: 'Horta da Sé', lat: 38.7108, lng: -9.1332, dishes: [
    { dish: 'Fig and goat’s cheese salad', rating: 4, daysAgo: 130, price: 10, pictures: ['salad'], tags: ['vegetarian'] },
    { dish: 'Shakshuka', rating: 4, daysAgo: 210, price: 9, pictures: ['eggs'], tags: ['breakfast', 'vegetarian'] },
  ] },
  { name: 'Queijaria Alta', lat: 38.7155, lng: -9.1451, dishes: [
    { dish: 'Serra da Estrela cheese', rating: 4, daysAgo: 240, price: 15, pictures: ['cheese'], tags: ['date night', 'vegetarian'] },
  ] },
  { name: 'Brasa do Norte', lat: 38.7176, lng: -9.1404, dishes: [], tags: ['date night'], notes: 'Charcoal octopus. Book a week ahead.' },
  { name: 'Adega da Ribeira Velha', lat: 41.1411, lng: -8.6131, dishes: [
    { dish: 'Francesinha', rating: 4, daysAgo: 33, price: 12, kcal: 1300, pictures: ['sandwich'], notes: 'Plan nothing for the afternoon.' },
    { dish: 'Posta mirandesa', rating: 5, daysAgo: 34, price: 21, pictures: ['steak'], tags: ['date night'] },
  ] },
  { name: 'うどん 月見', lat: 34.6689, lng: 135.5019, currency: 'JPY', dishes: [
    { dish: 'Kitsune udon', rating: 5, daysAgo: 410, price: 780, kcal: 480, pictures: ['noodles'], tags: ['noodles', 'cheap eats'], notes: 'Eight seats down an alley. The best broth of the trip.' },
    { dish: 'Ebi tempura', rating: 4, daysAgo: 410, price: 450, pictures: ['prawn'], tags: ['seafood'] },
  ] },
  { name: 'Tako Maru', lat: 34.6665, lng: 135.5048, currency: 'JPY', dishes: [
    { dish: 'Takoyaki', rating: 4, daysAgo: 411, price: 600, pictures: ['falafel'], tags: ['cheap eats'] },
    { dish: 'Hanami dango', rating: 3, daysAgo: 411, price: 200, pictures: ['dango'], tags: ['sweet'] },
  ] },
  { name: 'Sushi Asahi', lat: 35.6654, lng: 139.7706, currency: 'JPY', dishes: [
    { dish: 'Omakase nigiri', rating: 5, daysAgo: 415, price: 6800, pictures: ['sushi', 'bento'], tags: ['seafood', 'date night'], notes: 'Queued from six. The chūtoro was worth it.' },
  ] },
  { name: '麺屋 こがね', lat: 35.6938, lng: 139.7021, currency: 'JPY', dishes: [
    { dish: '豚骨ラーメン', rating: 5, daysAgo: 416, price: 1100, kcal: 720, pictures: ['noodles'], tags: ['noodles'] },
    { dish: 'Gyoza', rating: 4, daysAgo: 416, price: 400, pictures: ['dumpling'] },
  ] },
  { name: 'Osteria del Vicolo Stretto', lat: 41.8893, lng: 12.4712, dishes: [
    { dish: 'Bucatini all’amatriciana', rating: 5, daysAgo: 620, price: 13, pictures: ['pasta'], tags: ['noodles', 'date night'] },
    { dish: 'Tiramisu', rating: 4, daysAgo: 620, price: 6, pictures: ['cake'], tags: ['sweet'] },
    { dish: 'Pizza diavola', rating: 3, daysAgo: 622, price: 9, pictures: ['pizza'], tags: ['spicy'] },
  ] },
  { name: 'Gelateria Tre Scalini', lat: 41.8991, lng: 12.4742, dishes: [
    { dish: 'Pistachio gelato', rating: 5, daysAgo: 621, price: 3.5, pictures: ['gelato'], tags: ['sweet'] },
  ] },
  { name: 'Boulangerie du Petit Canal', lat: 48.8712, lng: 2.3641, dishes: [
    { dish: 'Croissant au beurre', rating: 5, daysAgo: 760, price: 1.5, pictures: ['croissant'], tags: ['breakfast', 'cheap eats'] },
    { dish: 'Crème caramel', rating: 3, daysAgo: 761, price: 4.5, pictures: ['custard'], tags: ['sweet'] },
  ] },
  { name: 'Le Comptoir Vert', lat: 48.8574, lng: 2.3589, dishes: [
    { dish: 'Falafel plate', rating: 4, daysAgo: 762, price: 12, pictures: ['falafel'], tags: ['vegetarian'] },
    { dish: 'Bœuf bourguignon', rating: 4, daysAgo: 763, price: 19, pictures: ['stew'] },
  ] },
  { name: 'Orchard Street Diner', lat: 40.7191, lng: -73.9897, currency: 'USD', dishes: [
    { dish: 'Buttermilk pancakes', rating: 4, daysAgo: 1010, price: 16, pictures: ['pancakes'], tags: ['breakfast', 'sweet'] },
    { dish: 'Lox bagel', rating: 5, daysAgo: 1012, price: 18, pictures: ['bagel'], tags: ['breakfast'] },
    { dish: 'Breakfast burrito', rating: 2, daysAgo: 1013, price: 15, pictures: ['burrito'], notes: 'Cold in the middle.' },
  ] },
  { name: 'Taquería La Esquina Roja', lat: 19.4152, lng: -99.1656, currency: 'MXN', dishes: [
    { dish: 'Tacos al pastor', rating: 5, daysAgo: 1180, price: 75, pictures: ['taco'], tags: ['spicy', 'cheap eats'], notes: 'The green salsa is the hot one.' },
    { dish: 'Flan', rating: 3, daysAgo: 1180, price: 40, tags: ['sweet'] },
  ] },
];
