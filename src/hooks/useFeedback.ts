import { createRequiredContext } from './createRequiredContext';

export interface Question<Choice extends string> {
  title: string;
  message?: string;
  choices: { value: Choice; label: string; isDestructive?: boolean }[];
  /** Defaults to "Cancel". */
  dismissLabel?: string;
}

export interface Confirmation extends Omit<Question<string>, 'choices'> {
  confirmLabel: string;
  isDestructive?: boolean;
}

export interface Feedback {
  /** Resolves to null if the user dismisses the dialog. */
  askQuestion: <Choice extends string>(question: Question<Choice>) => Promise<Choice | null>;
  askConfirmation: (confirmation: Confirmation) => Promise<boolean>;
  /** Shows a dialog that stays until it is dismissed. */
  showError: (message: string) => void;
  /** Shows and announces a transient message. */
  showMessage: (message: string) => void;
}

export const [FeedbackContext, useFeedback] = createRequiredContext<Feedback>('Feedback');
