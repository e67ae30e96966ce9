import type { components, operations } from './schema.generated';

type Schemas = components['schemas'];

export type Account = Schemas['Account'];
export type ErrorCode = Schemas['ErrorCode'];
export type ErrorResponse = Schemas['ErrorResponse'];
export type PasswordChange =
  operations['setPassword']['requestBody']['content']['application/json'];
export type ProfileChanges = Schemas['ProfileChanges'];
export type SignInResponse = Schemas['SignInResponse'];

export type AnswerNode = Schemas['AnswerNode'];
export type BoardRow = Schemas['BoardRow'];
export type CatalogueChanges = Schemas['CatalogueChanges'];
export type CatalogueItem = Schemas['CatalogueItem'];
export type Exercise = Schemas['Exercise'];
export type LanguageRule = Schemas['LanguageRule'];
export type Lesson = Schemas['Lesson'];
export type PlacementItem = Schemas['PlacementItem'];
export type SafetyRule = Schemas['SafetyRule'];
export type Scenario = Schemas['Scenario'];
export type SynonymGroup = Schemas['SynonymGroup'];
export type VocabItem = Schemas['VocabItem'];
export type VocabSet = Schemas['VocabSet'];
export type WorkplaceDocument = Schemas['WorkplaceDocument'];

export type FeedbackItem = Schemas['FeedbackItem'];
export type Operation = Schemas['Operation'];
export type Scorecard = Schemas['Scorecard'];
export type SyncRequest = Schemas['SyncRequest'];
export type SyncResponse = Schemas['SyncResponse'];
