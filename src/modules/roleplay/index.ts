export { useResumableRolePlay } from './data/use-stored-role-play';
export { ScenarioBriefScreen } from './ui/brief/ScenarioBriefScreen';
export { HighlightedText } from './ui/conversation/HighlightedText';
export { RolePlayScreen } from './ui/RolePlayScreen';
export { ModelPhraseCard } from './ui/safety/ModelPhraseCard';
export { SingleTurnPractice } from './ui/SingleTurnPractice';
