import { foldText } from '@/utils/fold';

const THAI = '\\u0e00-\\u0e7f';
const UNSPACED = `${THAI}\\u3005\\u3041-\\u3096\\u30fc\\u3400-\\u9fff\\uac00-\\ud7a3`;
const PAUSES = ',;:+/|@()\\[\\]–—、。「」';
const PUNCTUATION = '!-@[-`{-~¡¿“”„«»…・·\\u2190-\\u2bff\\u{1f000}-\\u{1faff}';
const TOKEN = new RegExp(
  `[${UNSPACED}${PAUSES}]|[^\\s${UNSPACED}${PAUSES}${PUNCTUATION}]+`,
  'gu',
);
const IS_UNSPACED = new RegExp(`^[${UNSPACED}]`);
const IS_THAI = new RegExp(`^[${THAI}]`);
const IS_PAUSE = new RegExp(`^[${PAUSES}]`);

/** The words and pauses of folded text. In a script without spaces, each letter is one. */
export const tokensOf = (folded: string): string[] =>
  folded.replace(/&| n /g, ' and ').replaceAll(' - ', ',').match(TOKEN) ?? [];

/** Blind to spacing and punctuation: "xiao long bao" is "xiaolongbao". */
export const phraseKey = (folded: string): string => tokensOf(folded).join('');

/** Folds a list in one go, which is much quicker than name by name. */
export const phraseKeys = (names: readonly string[]): string[] =>
  names.length ? foldText(names.join('\n')).split('\n').map(phraseKey) : [];

export const isUnspaced = (text: string): boolean => IS_UNSPACED.test(text);
export const isThai = (text: string): boolean => IS_THAI.test(text);
export const isPause = (token: string): boolean => IS_PAUSE.test(token);

const list = (text: string) => text.split(/,\s*/);

/** What comes after these is a side, a sauce or a style. */
export const JOINING_WORDS =
  list(`with, w, in, on, over, from, at, for, of, plus, con, com, de, del, della,
  di, do, da, al, alla, allo, alle, ai, agli, au, aux, ao, a, en, em, no, na, avec, mit, met, med, vom, z, ze,
  с, со, из, по, на, με, στα, στη, στο`);

/** Words that say how much there was or how it was cooked, and change nothing about what it is. */
export const PLAIN_WORDS =
  list(`and, the, an, my, some, x, one, two, three, half, dozen, glass, bottle, pint,
  big, huge, small, little, large, giant, mini, good, great, best, bag, piece, portion, side, scoop, scoops, cream of,
  carafe, flight, cup, mug, pot, slice, bowl, plate, platter, board, basket, box, set, lunch, dinner, breakfast,
  salt and pepper, starter, special, selection, tasting, pcs, again, fillet, filet, breast, thigh, thighs, leg, legs, loin, shank,
  shoulder, chop, chops, cutlets, rack, tail, tentacle, boil, grilled, fried, steamed, baked, roasted, scrambled,
  copa, copo, vaso, jarra, botella, garrafa, taça, calice, bicchiere, verre, glas, бокал, ración, plato, tabla,
  tábua, plateau, planche, assiette, tagliere, fatia, assado, assada, assados, assadas, grelhado, grelhada,
  grelhados, grelhadas, asado, asada, asadas, frito, frita, fritos, fritas, fritto, fritti, fritte, arrosto,
  grillé, grillée, grillées, rôti, fumé, mixto, misto, misti, revueltos, mexidos, ızgara, tava, goreng, bakar,
  定食, セット, 盛り合わせ, 大盛り, 塩焼き, 套餐, 拼盘, 세트, 정식, 구이`);

/** A dish's name before one of these is only a flavour or a thing: "beer battered", "pizza oven". */
export const SPOILING_WORDS =
  list(`sauce, paste, powder, seasoning, spice, spiced, dressing, dip, stock, oil,
  vinegar, jus, gravy, syrup, dough, mix, kit, oven, class, festival, museum, seeds, gums, crisps, crackers,
  flavour, flavoured, flavor, flavored, style, rubbed, battered, glazed, crusted, infused, braised, poached,
  smoked, cured, marinated, stuffed, fat, 味, 風, 酱, 醬, 맛`);

/** These start like a dish and are something else, or could be several things. */
export const FALSE_FRIENDS =
  list(`pasta de, pasta di, pâte à, pâte de fruits, pâtes de fruits, зубная паста,
  curry leaf, curry leaves, curry puff, salsa tartar, chocolate salami, chicken of the woods, burger king, pizza hut,
  coffee beans, tea cake, rice cake, rice cakes, rice paper, rice wine, fish roe, easter egg, cream cheese,
  afternoon tea, high tea, biscuits and gravy, dragon fruit, swiss chard, chinese leaf, 鱼香, 魚香`);

/** German, Dutch and the Nordic languages write a dish as one word that ends in its family. */
export const COMPOUND_ENDING =
  /.{3}(suppe|soep|soppa|kuchen|torte|wurst|salat|bier|schnitzel|burger|strudel|gulasch|brot|saft|knodel|pizza|curry|risotto)$/;
