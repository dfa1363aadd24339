import * as fc from "fast-check";

import { catalog } from "@/src/data/catalog";
import { searchCatalog } from "@/src/domain/search";
import { createSearchIndex } from "@/src/domain/searchIndex";

const catalogIndex = createSearchIndex(catalog);

function searchIds(query, index = catalogIndex) {
  return searchCatalog(index, query).map((supplication) => supplication.id);
}

/** Asserts that `query` finds `expectedId`, and exactly what `cleanQuery` finds. */
function expectSameResults(query, cleanQuery, expectedId) {
  expect(searchIds(query)).toContain(expectedId);
  expect(searchIds(query)).toEqual(searchIds(cleanQuery));
}

test.each(["", "  \n", "\u200F"])("the blank query %j returns the whole catalog", (query) => {
  expect(searchCatalog(catalogIndex, query)).toEqual(catalog);
});

test.each(["title_ar", "title_fr", "text_ar", "translation_fr", "transliteration"])(
  "finds every entry by its pasted %s",
  (field) => {
    const missedEntries = catalog.filter((entry) => !searchIds(entry[field]).includes(entry.id));

    expect(missedEntries).toEqual([]);
  },
);

describe("Arabic", () => {
  test("finds a vowelled word by its bare letters", () => {
    expect(searchIds("اسالك")).toEqual([2, 26, 38, 43, 46]);
  });

  test.each([
    ["other vowels", "اَلْعَفَافِ", "العفاف", 2],
    ["ه for ة", "حسنه", "حسنة", 1],
    ["ي for ى", "والتقي", "والتقى", 2],
    ["no madda", "الاخره", "الآخرة", 1],
    ["tatweel", "العفـــاف", "العفاف", 2],
    ["Persian letters", "دینک", "دينك", 20],
    ["a Persian heh", "حسنہ", "حسنة", 1],
    ["presentation forms", "\uFEA3\uFEB4\uFEE8\uFE94", "حسنة", 1],
    ["the Allah ligature", "بسم \uFDF2", "بسم الله", 44],
    ["bidirectional marks", "\u200Fحس\u200Cنة\u061C", "حسنة", 1],
    ["Arabic punctuation", "«حسنة،؟»", "حسنة", 1],
    ["Quranic spelling", "ٱلسَّمَٰوَٰتِ", "السماوات", 21],
    ["a written long a in إله", "لا إلاه إلا أنت", "لا إله إلا أنت", 22],
    ["a written long a in اللهم", "اللاهم اهدني", "اللهم اهدني", 6],
    ["another hamza seat", "شفائك", "شفاؤك", 47],
    ["a missing space", "يامقلب", "يا مقلب", 20],
    ["ض for ظ", "فاحفضها", "فاحفظها", 41],
    ["reversed words", "القلوب مقلب", "مقلب القلوب", 20],
  ])("accepts %s", (_, query, cleanQuery, expectedId) => {
    expectSameResults(query, cleanQuery, expectedId);
  });

  test.each([
    ["اسئلك", 2],
    ["الهدا", 2],
    ["شئ", 9],
    ["الله اتنا", 1],
  ])("%s finds entry %i", (query, expectedId) => {
    expect(searchIds(query)).toContain(expectedId);
  });

  test("does not ignore the alif of a word that exists as typed", () => {
    expect(searchIds("المال")).toEqual([45]);
  });
});

describe("French", () => {
  test.each([
    ["no accents", "piete", "piété", 2],
    ["capitals", "PIÉTÉ", "piété", 2],
    ["decomposed accents", "pie\u0301te\u0301", "piété", 2],
    ["oe for œ", "coeur", "cœur", 4],
    ["a straight apostrophe", "l'avarice", "l’avarice", 7],
    ["an acute accent as apostrophe", "l´avarice", "l’avarice", 7],
    ["a missing apostrophe", "lavarice", "l’avarice", 7],
    ["a space for a hyphen", "au dela", "au-delà", 1],
    ["a plural", "dettes", "dette", 19],
    ["quotes and no-break spaces", "«\u00A0piété\u202F!\u00A0»", "piété", 2],
    ["reversed words", "richesse chasteté", "chasteté richesse", 2],
  ])("accepts %s", (_, query, cleanQuery, expectedId) => {
    expectSameResults(query, cleanQuery, expectedId);
  });

  test("does not read a French word as a transcription", () => {
    expect(searchIds("dette")).toEqual([19]);
  });
});

describe("transcription", () => {
  test.each(["allahumma", "ALLAHOUMMA", "allahuma", "Allâhoumma"])(
    "%s equals Allāhumma",
    (query) => {
      expectSameResults(query, "Allāhumma", 1);
    },
  );

  test.each(["a'udhu", "a’oudhou", "a3oudhou", "aouzou"])("%s equals aʿūdhu", (query) => {
    expectSameResults(query, "aʿūdhu", 7);
  });

  test.each([
    ["fid dounia", [1]],
    ["fil akhira", [1]],
    ["hasanatan", [1]],
    ["an-nar", [1, 14, 38]],
    ["al-nar", [1, 14, 38]],
    ["irhamni", [3, 8]],
    ["rabbighfirli", [23]],
    ["achhadou anta", [25, 37]],
    ["chaytan", [37]],
    ["mohamed", [29, 33]],
    ["bismillah", [44]],
    ["ya mouqallibal qouloub", [20]],
    ["inna lillahi wa inna ilayhi raji'un", [49]],
  ])("%s finds %j", (query, expectedIds) => {
    expect(searchIds(query)).toEqual(expectedIds);
  });
});

describe("entry number", () => {
  test.each(["12", "١٢", "۱۲", "012", "12.", "n° 12", "Nº12", "#12"])(
    "%s finds entry 12",
    (query) => {
      expect(searchIds(query)).toEqual([12]);
    },
  );

  test("is the order, and comes before a match in the text", () => {
    const index = createSearchIndex([
      { ...catalog[0], id: 2, order: 1, title_fr: "Répéter 2 fois" },
      { ...catalog[1], id: 7, order: 2 },
    ]);

    expect(searchIds("2", index)).toEqual([7, 2]);
  });
});

test("requires every term, in any field", () => {
  expect(searchIds("piété allahumma العفاف")).toEqual([2]);
});

test.each(["%", "_", ".*", "(", "[a-z]", "\\", "a|b", "$&", "🌙", "ء", "999"])(
  "%s matches nothing",
  (query) => {
    expect(searchIds(query)).toEqual([]);
  },
);

test("finds a symbol as plain text", () => {
  const index = createSearchIndex([catalog[0], { ...catalog[1], title_fr: "100% [a+b]" }]);

  expect(searchIds("[a+b]", index)).toEqual([2]);
});

test("returns each entry at most once for any input", () => {
  const property = fc.property(fc.string({ unit: "binary" }), (query) => {
    const ids = searchIds(query);
    expect(new Set(ids).size).toBe(ids.length);
  });

  fc.assert(property, { seed: 1 });
});

describe("a query that matches no title or text", () => {
  test.each(["دعاء السفر", "أدعية السفر", "invocation du voyage", "doua voyage"])(
    "%s is repeated without its generic terms",
    (query) => {
      expect(searchIds(query)).toEqual([45]);
    },
  );

  test.each([
    ["sommeil", 40],
    ["المرض", 47],
    ["1468", 2],
  ])("%s is looked up in the explanations and book numbers", (query, expectedId) => {
    expect(searchIds(query)).toContain(expectedId);
  });
});
