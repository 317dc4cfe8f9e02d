/* A narrow page, so that a phone shows a whole line at a readable size. */
@page {
  size: 120mm 200mm;
  margin: 10mm 9mm 13mm;
  @bottom-center {
    content: "择木 · " counter(page) " / " counter(pages);
    font: 7pt Body;
    color: #646464;
  }
}

body {
  margin: 0;
  font: 10pt/1.7 Body;
  color: #171717;
}
math {
  font-family: "Latin Modern Math";
  font-size: 1.12em;
}
math[display="block"] {
  margin: 0.7em 0;
}

header {
  margin-bottom: 1.2em;
  padding-bottom: 0.8em;
  border-bottom: 1.5pt solid #2563eb;
  font-size: 8pt;
  color: #646464;
}
h1,
h2,
h3,
h4 {
  margin: 1.2em 0 0.4em;
  line-height: 1.4;
  break-after: avoid;
}
h1 {
  margin: 0.2em 0;
  font-size: 19pt;
  color: #171717;
}
h2 {
  font-size: 13pt;
  color: #1d4ed8;
}
h3 {
  font-size: 11pt;
}
h4 {
  text-align: center;
}
p {
  margin: 0.55em 0;
}

blockquote {
  margin: 0.9em 0;
  padding: 0.2em 0.9em;
  border-radius: 6pt;
  background: #eef4fe;
  break-inside: avoid;
}
ol,
ul {
  margin: 0.4em 0;
  padding-left: 2em;
}
li {
  margin: 0.55em 0;
  padding-left: 0.5em;
  break-inside: avoid;
}
li math {
  padding: 0.2em 0;
}
li::marker {
  color: #1d4ed8;
}
li ol {
  padding-left: 1.4em;
  list-style: upper-alpha;
}
li li {
  margin: 0;
  padding: 0;
}

table {
  width: 100%;
  margin: 0.7em 0;
  border-collapse: collapse;
  font-size: 9pt;
  break-inside: avoid;
}
th,
td {
  padding: 0.12em 0.5em;
  border-bottom: 0.5pt solid #d4d4d4;
  text-align: left;
}
hr {
  margin: 0;
  border: 0;
  break-after: page;
}
hr + h2 {
  margin-top: 0;
}
.formula {
  white-space: nowrap;
}

/* A numbered blank. */
u::before,
u::after {
  content: "\a0\a0\a0\a0";
}
