import {
  Tokenizer,
  TokenizerError,
  TokenParser,
  TokenParserError,
  TokenType,
} from '@streamparser/json';
import { MAX_ROW_LENGTH } from '@/constants/imports';
import { ExplainedError } from '@/utils/errors';
import {
  checkCellLength,
  checkNesting,
  checkRowLength,
  UnknownFileError,
} from '../refusals';
import type { JsonObject } from './jsonValues';
import type { TextFile } from './text';

type Token = Parameters<TokenParser['write']>[0];

const { LEFT_BRACE, RIGHT_BRACE, LEFT_BRACKET, RIGHT_BRACKET, COMMA, NULL } =
  TokenType;

const INVALID =
  'This file isn’t valid JSON. It may have been cut short or edited, so export it again.';

/**
 * Passes tokens on, but for the tail of a list of lists, which becomes one `null`.
 * Those are the points of a route or an area, which may be any number and are never used.
 */
function withoutRoutes(pass: (token: Token) => void) {
  const open: TokenType[] = [];
  let previous: TokenType | undefined;
  let dropsFrom = Infinity;
  return (parsed: Token) => {
    const { token } = parsed;
    if (token === LEFT_BRACE || token === LEFT_BRACKET) {
      checkNesting(open.push(token));
    } else if (token === RIGHT_BRACE || token === RIGHT_BRACKET) {
      open.pop();
    }
    if (open.length >= dropsFrom) {
      return;
    }
    pass(parsed);
    const isAfterInnerList =
      token === COMMA &&
      previous === RIGHT_BRACKET &&
      open.length > 2 &&
      open[open.length - 1] === LEFT_BRACKET;
    if (isAfterInnerList) {
      pass({ token: NULL, value: null });
    }
    dropsFrom = isAfterInnerList ? open.length : Infinity;
    previous = token;
  };
}

/** Hands over each item of a JSON list, each feature of a collection, or a lone feature. */
export async function eachItem(file: TextFile, take: (item: unknown) => void) {
  const tokenizer = new Tokenizer();
  const parser = new TokenParser({
    keepStack: false,
    paths: file.opening.startsWith('[')
      ? ['$.*']
      : ['$.features.*', '$.geometry', '$.properties'],
  });
  const lone: JsonObject = {};
  let [row, length, unfinished] = [1, 0, 0];

  function measure(more: number) {
    length += more;
    if (length > MAX_ROW_LENGTH && !/^\[|"features"/.test(file.opening)) {
      throw new UnknownFileError();
    }
    checkRowLength(length, row);
  }

  parser.onValue = ({ key, value }) => {
    if (typeof key === 'number') {
      take(value);
      [row, length] = [row + 1, 0];
    } else if (key === 'geometry' || key === 'properties') {
      lone[key] = value;
    }
  };
  const pass = withoutRoutes(token => {
    const size = typeof token.value === 'string' ? token.value.length : 1;
    checkCellLength(size, row);
    measure(size);
    parser.write(token);
  });
  tokenizer.onToken = token => {
    unfinished = 0;
    pass(token);
  };
  tokenizer.onError = parser.onError = error => {
    throw error instanceof TokenizerError || error instanceof TokenParserError
      ? new ExplainedError(INVALID)
      : error;
  };

  await file.each(chunk => {
    // A character can be written as six.
    checkCellLength(unfinished / 6, row);
    unfinished += chunk.trim().length;
    tokenizer.write(chunk);
  });
  tokenizer.end();
  if (!parser.isEnded) {
    throw new ExplainedError(INVALID);
  }
  if ('geometry' in lone) {
    take(lone);
  } else if (row === 1 && !/^\[|"features"/.test(file.opening)) {
    throw new UnknownFileError();
  }
}
