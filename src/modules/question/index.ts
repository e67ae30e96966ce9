export { AnswerInput } from './ui/AnswerInput';
export { QuestionPrompt } from './ui/QuestionPrompt';
