export { AnswerInput } from './ui/AnswerInput';
export { QuestionPrompt } from './ui/QuestionPrompt';
export { useAnswerScrollProps } from './ui/use-answer-scroll-props';
