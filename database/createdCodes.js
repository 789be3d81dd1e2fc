// The records of created QR codes.

const parsed = (row) => row && { ...row, fields: JSON.parse(row.fields) };

export function createCodeStore({ enqueue, write, evenWhenFull }) {
  return {
    list: () =>
      enqueue(async (db) =>
        (await db.all('SELECT * FROM createdCodes ORDER BY seq DESC')).map(parsed),
      ),

    get: (id) =>
      enqueue(async (db) =>
        parsed(await db.first('SELECT * FROM createdCodes WHERE id = $id', { id })),
      ),

    /** Adds a code, or replaces the content of the one with its id. */
    put: (code, at) =>
      write('codes', (db) =>
        db.run(
          `INSERT INTO createdCodes (id, type, fields, payload, label, fgColor, bgColor, ecLevel,
            imagePath, createdAt, updatedAt)
          VALUES ($id, $type, $fields, $payload, $label, $fgColor, $bgColor, $ecLevel,
            $imagePath, $at, $at)
          ON CONFLICT (id) DO UPDATE SET type = $type, fields = $fields, payload = $payload,
            label = $label, fgColor = $fgColor, bgColor = $bgColor, ecLevel = $ecLevel,
            imagePath = $imagePath, updatedAt = $at`,
          { ...code, fields: JSON.stringify(code.fields), at },
        ),
      ),

    remove: evenWhenFull((id) =>
      write('codes', (db) => db.run('DELETE FROM createdCodes WHERE id = $id', { id })),
    ),
  };
}
