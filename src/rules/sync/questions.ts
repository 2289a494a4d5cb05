import type { Cloud } from '@/types/cloud';
import type { Question } from '@/types/feedback';
import type { SyncQuestion } from '@/types/sync';
import { CLOUD_NAMES, otherKind } from './clouds';
import { describeProblem } from './problemText';

export type SyncAnswer = 'on' | 'off' | 'upload' | 'follow';

type Wording = Omit<Question<SyncAnswer>, 'onAnswer'>;

const TURN_OFF = {
  text: 'Turn sync off',
  kind: 'quiet',
  value: 'off',
} as const;
const UPLOAD = { text: 'Upload', kind: 'filled', value: 'upload' } as const;

const OFFERS = {
  accountChanged:
    'Upload it? It will be merged with any journal that is already there. Photos that this device lacks stay in the old account.',
  cloudEmptied:
    'Upload it again? It will then return to your other devices too.',
};

export function wordQuestion(
  question: SyncQuestion | 'undecided',
  cloud: Pick<Cloud, 'kind' | 'signIn'>,
  hasOtherCloud: boolean,
): Wording {
  const name = CLOUD_NAMES[cloud.kind];
  const otherName = CLOUD_NAMES[otherKind(cloud.kind)];
  if (question === 'undecided') {
    return {
      title: `Sync this journal with ${name}?`,
      message:
        'Spoonmark has no record of whether you keep this journal in the cloud, as happens after restoring a phone. Sync is off until you choose.',
      answers: [
        { ...TURN_OFF, text: 'Keep it off' },
        { text: 'Turn sync on', kind: 'filled', value: 'on' },
      ],
    };
  }
  const { title, advice } = describeProblem(question, cloud);
  if (question !== 'moved') {
    const message = `${advice} ${OFFERS[question]}`;
    return { title, message, answers: [TURN_OFF, UPLOAD] };
  }
  const stay = {
    ...UPLOAD,
    text: `Stay with ${name}`,
    kind: 'outlined',
  } as const;
  return hasOtherCloud
    ? {
        title,
        message: advice,
        answers: [
          { text: `Switch to ${otherName}`, kind: 'filled', value: 'follow' },
          stay,
          TURN_OFF,
        ],
      }
    : {
        title,
        message: `${advice} This device cannot use ${otherName}, so to keep the two in step, switch the other back.`,
        answers: [TURN_OFF, stay],
      };
}
