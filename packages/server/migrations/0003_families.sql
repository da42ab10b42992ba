CREATE TABLE "families" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"revision_number" bigint DEFAULT 0 NOT NULL,
	"size" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "family_chunks" (
	"family_id" uuid NOT NULL,
	"recording_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"audio" "bytea" NOT NULL,
	CONSTRAINT "family_chunks_family_id_recording_id_position_pk" PRIMARY KEY("family_id","recording_id","position")
);
--> statement-breakpoint
CREATE TABLE "family_invitations" (
	"family_id" uuid NOT NULL,
	"id_hash" text PRIMARY KEY NOT NULL,
	"state" text DEFAULT 'open' NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "family_phones" (
	"family_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"secret_hash" text NOT NULL,
	"name" text NOT NULL,
	"started_family" boolean NOT NULL,
	"has_revision" bigint DEFAULT 0 NOT NULL,
	"joined_at" timestamp with time zone DEFAULT now() NOT NULL,
	"last_checked_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "family_phones_family_id_id_pk" PRIMARY KEY("family_id","id"),
	CONSTRAINT "family_phones_by_secret" UNIQUE("secret_hash")
);
--> statement-breakpoint
CREATE TABLE "family_recordings" (
	"family_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"size" integer NOT NULL,
	"chunk_count" integer NOT NULL,
	"unclaimed_since" timestamp with time zone DEFAULT now(),
	CONSTRAINT "family_recordings_family_id_id_pk" PRIMARY KEY("family_id","id")
);
--> statement-breakpoint
CREATE TABLE "family_records" (
	"family_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision_id" uuid NOT NULL,
	"revision_number" bigint NOT NULL,
	"data" text NOT NULL,
	"recording_id" uuid,
	"size" integer NOT NULL,
	"written_at" timestamp with time zone NOT NULL,
	CONSTRAINT "family_records_id_family_id_pk" PRIMARY KEY("id","family_id")
);
--> statement-breakpoint
CREATE TABLE "family_revisions" (
	"family_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"number" bigint NOT NULL,
	CONSTRAINT "family_revisions_family_id_id_pk" PRIMARY KEY("family_id","id")
);
--> statement-breakpoint
ALTER TABLE "family_chunks" ADD CONSTRAINT "family_chunks_recording_fk" FOREIGN KEY ("family_id","recording_id") REFERENCES "public"."family_recordings"("family_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "family_invitations" ADD CONSTRAINT "family_invitations_family_id_families_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."families"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "family_phones" ADD CONSTRAINT "family_phones_family_id_families_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."families"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "family_recordings" ADD CONSTRAINT "family_recordings_family_id_families_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."families"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "family_records" ADD CONSTRAINT "family_records_family_id_families_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."families"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "family_revisions" ADD CONSTRAINT "family_revisions_family_id_families_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."families"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "family_invitations_by_family" ON "family_invitations" USING btree ("family_id");--> statement-breakpoint
CREATE INDEX "family_recordings_unclaimed" ON "family_recordings" USING btree ("family_id","unclaimed_since") WHERE "family_recordings"."unclaimed_since" is not null;--> statement-breakpoint
CREATE INDEX "family_records_by_revision" ON "family_records" USING btree ("family_id","revision_number");--> statement-breakpoint
CREATE INDEX "family_records_by_recording" ON "family_records" USING btree ("recording_id");