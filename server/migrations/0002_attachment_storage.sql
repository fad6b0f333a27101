-- Compressing each chunk with pglz would dominate the upload time.
ALTER TABLE "attachment_chunks" ALTER COLUMN "bytes" SET STORAGE EXTERNAL;
