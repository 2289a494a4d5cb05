/** When someone ate in one square of the globe. Days are counted from 1970, by each meal's own date. */
export interface Stay {
  square: number;
  days: number[];
  /** Whether these meals were at a place marked as Home. */
  atHome: boolean;
}

export interface TripDays {
  fromDay: string;
  toDay: string;
}

/** A run of days away. */
export interface Journey extends TripDays {
  /** Where its meals were, which leaves out breakfast before leaving and supper once back. */
  squares: number[];
}

/** One or more journeys, with the user's choices applied. */
export interface Trip extends Journey {
  /** Null goes by its cities. */
  name: string | null;
  dismissed: boolean;
  joined: boolean;
  choiceIds: string[];
}
