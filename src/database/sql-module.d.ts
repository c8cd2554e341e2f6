/** babel-plugin-inline-import replaces a `.sql` import with the file's text. */
declare module '*.sql' {
  const sql: string;
  export default sql;
}
