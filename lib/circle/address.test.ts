import fc from "fast-check";
import { expect, test } from "vitest";

import { readAddress, readCode, readMobile } from "./address";

test.each([
  "138 0013 8000",
  "+86 138-0013-8000",
  "（+86）１３８００１３８０００",
  "008613800138000",
  "\u202d138 0013 8000\u202c",
])("%s is one mobile number", (text) =>
  expect(readAddress(text)).toEqual({ kind: "mobile", value: "13800138000" }),
);

test.each([" Li.Hua@QQ.com ", "li.hua＠qq。com", "ｌｉ．ｈｕａ@qq.com"])(
  "%s is one e-mail address",
  (text) =>
    expect(readAddress(text)).toEqual({
      kind: "email",
      value: "li.hua@qq.com",
    }),
);

test.each([
  "",
  "1380013800",
  "12800138000",
  "+1 415 555 0100",
  "li@qq",
  "a@zemu.test,b@zemu.test",
  "a@zemu.test\nBcc: b@zemu.test",
])("%j is no address", (text) => expect(readAddress(text)).toBeUndefined());

test("spaces and hyphens never change which number is read", () => {
  const gaps = fc.array(fc.constantFrom("", " ", "-", "　"), {
    minLength: 11,
    maxLength: 11,
  });
  fc.assert(
    fc.property(fc.stringMatching(/^1[3-9]\d{9}$/), gaps, (number, between) => {
      expect(
        readMobile(
          [...number].map((digit, index) => between[index] + digit).join(""),
        ),
      ).toBe(number);
    }),
  );
});

test("a code is six digits of any width", () => {
  expect(["０１２ ３４５", "012-345", "12345", "12345a"].map(readCode)).toEqual(
    ["012345", "012345", undefined, undefined],
  );
});
