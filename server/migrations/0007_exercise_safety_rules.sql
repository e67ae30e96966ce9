ALTER TABLE "authoring"."exercises" ADD COLUMN "safety_rule_ids" text[];--> statement-breakpoint
ALTER TABLE "authoring"."exercises" ADD COLUMN "pattern_values" jsonb;--> statement-breakpoint
COMMENT ON COLUMN authoring.exercises.safety_rule_ids IS 'Optional, for free_text: ids of published keyword_forbidden safety_rules. A rule that is listed here cannot leave the phones.';
COMMENT ON COLUMN authoring.exercises.pattern_values IS 'Optional: the phrases of each {value} in the rules: {"pressurised_part": ["casing", "flange"]}.';
