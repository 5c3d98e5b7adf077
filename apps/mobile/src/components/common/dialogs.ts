import { create } from 'zustand';
import type { ButtonVariant } from './Button';

export interface Question<Value extends string = string> {
  title: string;
  message?: string;
  options: readonly { value: Value; label: string; variant?: ButtonVariant }[];
  cancelLabel?: string;
}

interface OpenQuestion extends Question {
  answer: (value: string | null) => void;
}

export const useOpenQuestion = create<{ question: OpenQuestion | null }>(() => ({
  question: null,
}));

/** Asks the person to pick one option. Resolves to null if they back out. */
export function choose<const Value extends string>(
  question: Question<Value>,
): Promise<Value | null> {
  useOpenQuestion.getState().question?.answer(null);
  return new Promise((resolve) => {
    const answer = (value: string | null): void => {
      useOpenQuestion.setState({ question: null });
      resolve(value as Value | null);
    };
    useOpenQuestion.setState({ question: { ...question, answer } });
  });
}

interface Confirmation extends Omit<Question, 'options'> {
  confirmLabel: string;
  destructive?: boolean;
}

export async function confirm({
  confirmLabel,
  destructive,
  ...question
}: Confirmation): Promise<boolean> {
  const variant = destructive ? 'danger' : 'primary';
  const answer = await choose({
    ...question,
    options: [{ value: 'yes', label: confirmLabel, variant }],
  });
  return answer !== null;
}
