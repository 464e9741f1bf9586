import { useEffect } from 'react';

const questions: string[] = [];

/** While there is a question, leaving the page or the dashboard asks it first. */
export function useLeaveQuestion(question: string | null): void {
  useEffect(() => {
    if (!question) return;
    const hold = (event: Event): void => event.preventDefault();
    questions.push(question);
    addEventListener('beforeunload', hold);
    return () => {
      questions.splice(questions.indexOf(question), 1);
      removeEventListener('beforeunload', hold);
    };
  }, [question]);
}

export function mayLeave(): boolean {
  return questions.length === 0 || confirm(questions[0]);
}
