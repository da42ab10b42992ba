-- Uncompressed, so that reading a slice does not read the whole recording.
ALTER TABLE "recordings" ALTER COLUMN "audio" SET STORAGE EXTERNAL;
