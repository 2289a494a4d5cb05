export type Tone = 'accent' | 'success' | 'warning' | 'danger';
export type ButtonKind = 'filled' | 'outlined' | 'quiet' | 'text' | 'danger';

export interface ToastMessage {
  text: string;
  tone?: Tone;
  action?: { text: string; onPress(): void };
}

export interface Question<Answer extends string = string> {
  title: string;
  message: string;
  /** Dismissing the sheet answers null. */
  answers: { text: string; kind: ButtonKind; value: Answer | null }[];
  onAnswer(answer: Answer | null): void;
}
