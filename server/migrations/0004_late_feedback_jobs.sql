CREATE TABLE "late_feedback_jobs" (
	"user_id" uuid NOT NULL,
	"scorecard_id" uuid NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"next_attempt_at" timestamp with time zone NOT NULL,
	CONSTRAINT "late_feedback_jobs_user_id_scorecard_id_pk" PRIMARY KEY("user_id","scorecard_id")
);
--> statement-breakpoint
ALTER TABLE "late_feedback_jobs" ADD CONSTRAINT "late_feedback_jobs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "late_feedback_jobs_next_attempt_at_index" ON "late_feedback_jobs" USING btree ("next_attempt_at");