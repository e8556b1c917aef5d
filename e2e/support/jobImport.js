/** Chooses a file with `rows` on the console's import page. */
export function chooseJobFile(page, rows, name = 'jobs.csv') {
  return page
    .getByLabel('CSV file')
    .setInputFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(rows.join('\r\n')) });
}

export function importJobRows(company, rows) {
  return company.api.post('/dispatch/job-imports', rows.join('\n'), { headers: { 'Content-Type': 'text/csv' } });
}
