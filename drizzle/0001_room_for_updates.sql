-- Every report rewrites its bike's row. Free space in the page lets that skip the indexes.
ALTER TABLE "bikes" SET (fillfactor = 30);
