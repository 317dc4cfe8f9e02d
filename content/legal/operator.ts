/** Ends both legal pages. Before a release, name the operator and a contact here; see docs/release.md. */
export const OPERATOR =
  "择木的运营者（本文中的“我们”）是应用商店里本应用页面所列的开发者。咨询、投诉或行使你的权利，请使用该页面上的联系方式。";
