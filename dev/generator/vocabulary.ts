const list = (text: string) => text.split(/,\s*/);

// prettier-ignore
export const CITIES = [
  ['Lisbon', 'PT', 38.72, -9.14], ['Porto', 'PT', 41.15, -8.61], ['Madrid', 'ES', 40.42, -3.7],
  ['Paris', 'FR', 48.86, 2.35], ['London', 'GB', 51.51, -0.13], ['Rome', 'IT', 41.9, 12.5],
  ['Osaka', 'JP', 34.69, 135.5], ['Tokyo', 'JP', 35.68, 139.76], ['Seoul', 'KR', 37.57, 126.98],
  ['Hanoi', 'VN', 21.03, 105.85], ['Bangkok', 'TH', 13.75, 100.5], ['Istanbul', 'TR', 41.01, 28.98],
  ['Kraków', 'PL', 50.06, 19.94], ['Copenhagen', 'DK', 55.68, 12.57], ['Lima', 'PE', -12.05, -77.04],
  ['New York City', 'US', 40.73, -73.99], ['Mexico City', 'MX', 19.43, -99.13], ['Sydney', 'AU', -33.87, 151.21],
] as const;

export const DISHES =
  list(`ramen, udon, pho, bún đậu, bibimbap, pad thai, laksa, gyoza, sushi, tempura,
  豚骨ラーメン, 김치찌개, biryani, dosa, falafel, hummus, shakshuka, mantı, gołąbki, pierogi, борщ,
  smørrebrød, bœuf bourguignon, croissant, crème brûlée, tiramisu, lasagne, carbonara, risotto,
  pizza, paella, tortilla, bacalhau, bifana, pastel de nata, ceviche, tacos, burrito, cheeseburger,
  pancakes, fish and chips, oysters, octopus, steak, dumplings, curry, salad, gelato, cheesecake`);

export const STYLES =
  list(`spicy, grilled, crispy, smoked, vegan, house, truffle, garlic, lamb, prawn,
  mushroom, chicken, pork, miso, lemon, black pepper, seasonal, double`);

export const PLACE_KINDS = list(
  `Casa, Taberna, Café, Bistro, Osteria, Cantina, Kitchen, Bar, Chez, Izakaya`,
);

export const SYLLABLES =
  list(`ma, ri, to, sa, lu, ven, ka, no, bel, chi, dor, fi, gra, hu, jo, len, mi,
  or, pe, qui, ros, ta, ul, vi, wen, ya, zo, é, ão, sk`);

export const TAGS =
  list(`spicy, date night, cheap eats, vegetarian, seafood, breakfast, sweet, noodles,
  street food, with friends, work lunch, terrace, late night, tasting menu, takeaway, birthday,
  worth a detour, cosy, natural wine, gluten free`);

export const NOTE_WORDS =
  list(`the, and, with, was, a, very, too, but, of, we, not, really, broth, sauce,
  crust, portion, service, table, queue, wine, bread, salty, sweet, rich, tender, dry, fresh, cold,
  perfect, generous, tiny, slow, friendly, loud, again, never, order, share, next time, smoky, sour,
  bitter, buttery, crunchy, overcooked, window, counter, terrace, birthday, rain, waiter, cash only`);
