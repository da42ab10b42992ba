CREATE TABLE "place_changes" (
	"place_id" text NOT NULL,
	"venue_id" text NOT NULL,
	"revision_id" uuid NOT NULL,
	"revision_number" bigint NOT NULL,
	CONSTRAINT "place_changes_place_id_venue_id_pk" PRIMARY KEY("place_id","venue_id")
);
--> statement-breakpoint
CREATE TABLE "place_revisions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "place_revisions_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"venue_id" text NOT NULL
);
--> statement-breakpoint
CREATE INDEX "place_changes_by_revision" ON "place_changes" USING btree ("venue_id","revision_number");