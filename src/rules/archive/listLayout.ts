/** The text around and between a file's items, so that it can be written in pieces. */
export interface ListLayout {
  head: string;
  separator: string;
  tail: string;
}

/** A JSON object that ends in a list, with one item on each line. */
export function jsonListLayout(fields: object, listName: string): ListLayout {
  const empty = JSON.stringify({ ...fields, [listName]: [] }, null, 2);
  return {
    head: `${empty.slice(0, empty.lastIndexOf(']'))}\n    `,
    separator: ',\n    ',
    tail: '\n  ]\n}\n',
  };
}
