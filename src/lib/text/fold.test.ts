import { foldForSearch } from "./fold";

test.each([
  ["ecole", "École", true],
  ["молоко", "Молоко", true],
  ["超市", "明天去超市买菜", true],
  ["οδοσ", "Οδός", true],
  ["strasse", "Straße", true],
  ["lodz", "Łódź", true],
  ["istanbul", "İstanbul", true],
  ["mum's", "Mum’s birthday", true],
  ["かき", "かぎ", false],
  ["мои", "мой", false],
])("searching for %s in %s gives %s", (query, text, expected) => {
  expect(foldForSearch(text).includes(foldForSearch(query))).toBe(expected);
});
