ALTER TABLE "authoring"."scenarios" ADD COLUMN "board_translations" jsonb;--> statement-breakpoint
COMMENT ON COLUMN authoring.scenarios.board_translations IS 'Optional: {"es": {…}, "pt": {…}}, each with the board''s title.';
COMMENT ON COLUMN authoring.scenarios.board_rows IS 'The board: a list of {id, kind, label, detail, status, translations}. kind is crew, equipment or hazard. translations is optional: {"es": {…}, "pt": {…}}, each with label and detail.';
COMMENT ON COLUMN authoring.scenario_branches.board_updates IS 'A list of {rowId, detail, status, translations}. translations is optional: {"es": {…}, "pt": {…}}, each with detail.';
