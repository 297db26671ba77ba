import { createContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FeedbackContext, type Feedback, type Question } from '../../hooks/useFeedback';
import { Dialog } from '../dialogs/Dialog';
import { OverlayHost } from '../dialogs/OverlayHost';

const MESSAGE_DURATION_MS = 4000;

export const MessageContext = createContext<string | null>(null);

interface PendingQuestion extends Question<string> {
  resolve: (choiceIndex: number | null) => void;
}

/** Also hosts the overlays, so that their content can use `useFeedback`. */
export function FeedbackProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const [questions, setQuestions] = useState<PendingQuestion[]>([]);
  // Wrapped in an object, so that repeating the same text restarts the timer.
  const [message, setMessage] = useState<{ text: string } | null>(null);

  useEffect(() => {
    if (!message) return undefined;
    const timer = setTimeout(() => setMessage(null), MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  const feedback = useMemo<Feedback>(() => {
    const askQuestion: Feedback['askQuestion'] = async (question) => {
      const choiceIndex = await new Promise<number | null>((resolve) =>
        setQuestions((queue) => [...queue, { ...question, resolve }]),
      );
      return choiceIndex === null ? null : (question.choices[choiceIndex]?.value ?? null);
    };
    return {
      askQuestion,
      askConfirmation: async ({ confirmLabel, isDestructive, ...question }) => {
        const choices = [{ value: 'confirm', label: confirmLabel, isDestructive }];
        return (await askQuestion({ ...question, choices })) !== null;
      },
      showError: (title) => void askQuestion({ title, choices: [], dismissLabel: t('common.ok') }),
      showMessage: (text) => setMessage({ text }),
    };
  }, [t]);

  const [question] = questions;
  function answerQuestion(choiceIndex: number | null) {
    setQuestions((queue) => queue.filter((queued) => queued !== question));
    question?.resolve(choiceIndex);
  }

  return (
    <FeedbackContext value={feedback}>
      <OverlayHost>
        <MessageContext value={message?.text ?? null}>{children}</MessageContext>
        {question && (
          <Dialog
            title={question.title}
            message={question.message}
            dismissLabel={question.dismissLabel}
            actions={question.choices.map(({ label, isDestructive }, index) => ({
              label,
              isDestructive,
              onPress: () => answerQuestion(index),
            }))}
            onDismiss={() => answerQuestion(null)}
          />
        )}
      </OverlayHost>
    </FeedbackContext>
  );
}
