CREATE TYPE "public"."sign_in_method" AS ENUM('email', 'password');--> statement-breakpoint
CREATE TYPE "public"."level" AS ENUM('A1', 'A2', 'B1', 'B2', 'C1');--> statement-breakpoint
CREATE TYPE "public"."ui_language" AS ENUM('en', 'es', 'pt');--> statement-breakpoint
CREATE TYPE "public"."work_setting" AS ENUM('open_pit', 'underground', 'plant');--> statement-breakpoint
CREATE TYPE "public"."grade" AS ENUM('again', 'hard', 'good', 'easy');--> statement-breakpoint
CREATE TYPE "public"."session_state" AS ENUM('in_progress', 'completed', 'abandoned');--> statement-breakpoint
CREATE TYPE "public"."task_type" AS ENUM('review', 'lesson', 'roleplay', 'vocabulary', 'drill');--> statement-breakpoint
CREATE TYPE "public"."card_state" AS ENUM('new', 'learning', 'review', 'suspended');--> statement-breakpoint
CREATE TYPE "public"."session_kind" AS ENUM('lesson', 'roleplay');--> statement-breakpoint
CREATE TYPE "public"."skill" AS ENUM('speaking', 'grammar', 'reading', 'listening', 'writing');--> statement-breakpoint
CREATE TABLE "auth_sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"method" "sign_in_method" NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deleted_account_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "email_challenges" (
	"email" text PRIMARY KEY NOT NULL,
	"token_hash" text NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "email_challenges_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"password_hash" text,
	"revision" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"deletion_requested_at" timestamp with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "applied_operations" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	CONSTRAINT "applied_operations_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "card_events" (
	"user_id" uuid NOT NULL,
	"vocab_item_id" text NOT NULL,
	"revision" integer NOT NULL,
	"batch_index" integer NOT NULL,
	"id" uuid NOT NULL,
	"grade" "grade",
	"previous_event_id" uuid,
	"occurred_at" timestamp with time zone NOT NULL,
	"local_date" date NOT NULL,
	CONSTRAINT "card_events_user_id_vocab_item_id_revision_batch_index_pk" PRIMARY KEY("user_id","vocab_item_id","revision","batch_index")
);
--> statement-breakpoint
CREATE TABLE "placement_attempts" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"started_at" timestamp with time zone NOT NULL,
	"finished_at" timestamp with time zone NOT NULL,
	"items" jsonb NOT NULL,
	"result_level" "level" NOT NULL,
	"skill_scores" jsonb NOT NULL,
	CONSTRAINT "placement_attempts_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"kind" "session_kind" NOT NULL,
	"ref_id" text NOT NULL,
	"state" "session_state" NOT NULL,
	"started_at" timestamp with time zone NOT NULL,
	"ended_at" timestamp with time zone,
	"turns" jsonb NOT NULL,
	CONSTRAINT "sessions_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "task_completions" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"type" "task_type" NOT NULL,
	"ref_id" text,
	"occurred_at" timestamp with time zone NOT NULL,
	"local_date" date NOT NULL,
	CONSTRAINT "task_completions_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "daily_activity" (
	"user_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"date" date NOT NULL,
	"task_count" integer NOT NULL,
	"completed_tasks" jsonb NOT NULL,
	CONSTRAINT "daily_activity_user_id_date_pk" PRIMARY KEY("user_id","date")
);
--> statement-breakpoint
CREATE TABLE "daily_plans" (
	"user_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"date" date NOT NULL,
	"tasks" jsonb NOT NULL,
	CONSTRAINT "daily_plans_user_id_date_pk" PRIMARY KEY("user_id","date")
);
--> statement-breakpoint
CREATE TABLE "item_results" (
	"user_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"ref_id" text NOT NULL,
	"best_score" integer,
	"last_completed_at" timestamp with time zone NOT NULL,
	"last_safety_error_count" integer NOT NULL,
	CONSTRAINT "item_results_user_id_ref_id_pk" PRIMARY KEY("user_id","ref_id")
);
--> statement-breakpoint
CREATE TABLE "passed_rules" (
	"user_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"rule_id" text NOT NULL,
	"node_id" text NOT NULL,
	CONSTRAINT "passed_rules_user_id_rule_id_pk" PRIMARY KEY("user_id","rule_id")
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"user_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"display_name" text,
	"settings" "work_setting"[] NOT NULL,
	"ui_language" "ui_language" NOT NULL,
	"timezone" text NOT NULL,
	"level" "level",
	"placed_at" timestamp with time zone,
	"placement_scores" jsonb,
	CONSTRAINT "profiles_user_id_pk" PRIMARY KEY("user_id")
);
--> statement-breakpoint
CREATE TABLE "reminders" (
	"user_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"enabled" boolean NOT NULL,
	"time" text NOT NULL,
	"days" integer[] NOT NULL,
	"push_token" text,
	CONSTRAINT "reminders_user_id_pk" PRIMARY KEY("user_id")
);
--> statement-breakpoint
CREATE TABLE "safety_drills" (
	"user_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"node_id" text NOT NULL,
	"rule_ids" text[] NOT NULL,
	"pass_count" integer NOT NULL,
	"due_date" date,
	CONSTRAINT "safety_drills_user_id_node_id_pk" PRIMARY KEY("user_id","node_id")
);
--> statement-breakpoint
CREATE TABLE "scorecards" (
	"user_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"kind" "session_kind" NOT NULL,
	"ref_id" text NOT NULL,
	"title" text NOT NULL,
	"skill" "skill" NOT NULL,
	"score" integer NOT NULL,
	"language_score" integer NOT NULL,
	"turn_count" integer NOT NULL,
	"passed_turn_count" integer NOT NULL,
	"unchecked_turn_count" integer NOT NULL,
	"pending_feedback_count" integer NOT NULL,
	"maintain" jsonb NOT NULL,
	"correct" jsonb NOT NULL,
	"safety_errors" jsonb NOT NULL,
	"missed_terms" text[] NOT NULL,
	"report" jsonb NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"feedback_received_at" timestamp with time zone,
	CONSTRAINT "scorecards_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "skill_results" (
	"user_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"skill" "skill" NOT NULL,
	"score_sum" integer NOT NULL,
	"session_count" integer NOT NULL,
	"recent_scores" integer[] NOT NULL,
	CONSTRAINT "skill_results_user_id_skill_pk" PRIMARY KEY("user_id","skill")
);
--> statement-breakpoint
CREATE TABLE "srs_cards" (
	"user_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"vocab_item_id" text NOT NULL,
	"ease" double precision NOT NULL,
	"interval_days" integer NOT NULL,
	"repetitions" integer NOT NULL,
	"due_at" timestamp with time zone NOT NULL,
	"lapses" integer NOT NULL,
	"state" "card_state" NOT NULL,
	"introduced_on" date,
	"last_event_id" uuid,
	"last_event_at" timestamp with time zone,
	CONSTRAINT "srs_cards_user_id_vocab_item_id_pk" PRIMARY KEY("user_id","vocab_item_id")
);
--> statement-breakpoint
CREATE TABLE "streaks" (
	"user_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"current" integer NOT NULL,
	"best" integer NOT NULL,
	"last_active_date" date,
	CONSTRAINT "streaks_user_id_pk" PRIMARY KEY("user_id")
);
--> statement-breakpoint
ALTER TABLE "auth_sessions" ADD CONSTRAINT "auth_sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applied_operations" ADD CONSTRAINT "applied_operations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_events" ADD CONSTRAINT "card_events_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "placement_attempts" ADD CONSTRAINT "placement_attempts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_completions" ADD CONSTRAINT "task_completions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "daily_activity" ADD CONSTRAINT "daily_activity_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "daily_plans" ADD CONSTRAINT "daily_plans_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "item_results" ADD CONSTRAINT "item_results_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passed_rules" ADD CONSTRAINT "passed_rules_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminders" ADD CONSTRAINT "reminders_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "safety_drills" ADD CONSTRAINT "safety_drills_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scorecards" ADD CONSTRAINT "scorecards_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "skill_results" ADD CONSTRAINT "skill_results_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "srs_cards" ADD CONSTRAINT "srs_cards_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "streaks" ADD CONSTRAINT "streaks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "auth_sessions_user_id_index" ON "auth_sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "daily_activity_revision_index" ON "daily_activity" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "daily_plans_revision_index" ON "daily_plans" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "scorecards_revision_index" ON "scorecards" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "scorecards_created_at_index" ON "scorecards" USING btree ("user_id","created_at","id");