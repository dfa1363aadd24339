import { pronouncePhrase } from "../phonology/phrase";
import { transcribePhrase, transcribeWord } from "../phonology/transcription";
import { parseWord } from "../phonology/word";

function pronounceText(text, gloss = "et cela") {
  const words = text
    .normalize("NFC")
    .split(" ")
    .map((token) => ({
      ...parseWord(token.replace("،", ""), gloss),
      punctuation: token.endsWith("،") ? "،" : "",
    }));
  return pronouncePhrase(words);
}

function testTranscriptions(cases) {
  test.each(cases)("%s is %s", (text, expected) => {
    expect(transcribePhrase(pronounceText(text))).toBe(expected);
  });
}

describe("unwritten long a", () => {
  testTranscriptions([
    ["اللَّهُمَّ آتِنَا", "Allāhumma ātinā"],
    ["لَا إِلَهَ إِلَّا اللَّهُ", "lā ilāha illa llāh"],
    ["إِنَّا لِلَّهِ", "innā li-llāh"],
    ["تَاللَّهِ", "ta-llāh"],
    ["وَكُلُّ ذَلِكَ", "wa-kullu dhālik"],
    ["هَذِهِ دَعْوَةٌ", "hādhihī daʿwah"],
    ["هَذَا الْأَمْرَ", "hādha l-amr"],
    ["الرَّحْمَنِ الرَّحِيمِ", "ar-raḥmāni r-raḥīm"],
    ["أُولَئِكَ", "ulāʾik"],
    ["هَٰرُونَ", "hārūn"],
    ["مِنَ اللَّهْوِ", "mina l-lahw"],
  ]);
});

describe("connecting alif", () => {
  testTranscriptions([
    ["اشْفِ أَنْتَ", "ishfi ant"],
    ["انْصُرْنَا", "unṣurnā"],
    ["الْطُفْ بِنَا", "ulṭuf binā"],
    ["اسْمُكَ", "ismuk"],
    ["الَّذِي أَنْزَلْتَ", "alladhī anzalt"],
    ["الِاسْتِقَامَةَ", "al-istiqāmah"],
    ["اللَّهُمَّ اغْفِرْ", "Allāhumma ghfir"],
    ["سُبْحَانَكَ اللَّهُمَّ رَبَّنَا", "subḥānaka llāhumma rabbanā"],
    ["فِي الدُّنْيَا", "fi d-dunyā"],
    ["فِي هَذِهِ اللَّيْلَةِ", "fī hādhihi l-laylah"],
    ["مَا اسْتَطَعْتُ", "ma staṭaʿt"],
    ["مُحَمَّدًا الْوَسِيلَةَ", "Muḥammadani l-wasīlah"],
    ["اللَّهُمَّ أْجُرْنِي", "Allāhumma ʾjurnī"],
    ["وَاتَّقُوا اللَّهَ", "wa-ttaqu llāh"],
    ["عَيْنٍ لَامَّةٍ", "ʿaynin lāmmah"],
    ["فَاطِرَ السَّمَاوَاتِ", "fāṭira s-samāwāt"],
  ]);
});

describe("final vowels inside a phrase", () => {
  testTranscriptions([
    ["بِهِ مِنِّي", "bihī minnī"],
    ["لَهُ مُقْرِنِينَ", "lahū muqrinīn"],
    ["لَهُ الْمُلْكُ", "lahu l-mulk"],
    ["إِلَيْهِ رَاجِعُونَ", "ilayhi rājiʿūn"],
    ["مَا نَكْرَهُ مِنْهَا", "mā nakrahu minhā"],
    ["وَأَنَا عَلَى", "wa-ana ʿalā"],
    ["ظُلْمًا كَثِيرًا", "ẓulman kathīrā"],
  ]);
});

describe("pausal forms", () => {
  testTranscriptions([
    ["النَّارِ", "an-nār"],
    ["حَسَنَةً", "ḥasanah"],
    ["ثَنَاءً", "thanāʾā"],
    ["هُدًى", "hudā"],
    ["شَرٍّ", "sharr"],
    ["عَفُوٌّ", "ʿafuww"],
    ["عَلَيَّ", "ʿalayy"],
    ["دِينِيَ", "dīnī"],
    ["دُنْيَايَ", "dunyāy"],
    ["هُوَ", "hū"],
    ["بِهِ", "bih"],
    ["أَنَا", "anā"],
    ["مَنْ", "man"],
  ]);
});

describe("proclitics", () => {
  testTranscriptions([
    ["وَالتُّقَى", "wa-t-tuqā"],
    ["فَاغْفِرْ", "fa-ghfir"],
    ["فَإِنَّهَا", "fa-innahā"],
    ["وَبِحَمْدِكَ", "wa-bi-ḥamdik"],
    ["وَوَعْدِكَ", "wa-waʿdik"],
    ["بِاسْمِكَ", "bi-smik"],
    ["لِلْمُؤْمِنِينَ", "li-l-muʾminīn"],
    ["لِلنَّاسِ", "li-n-nās"],
    ["لِمُحَمَّدٍ", "li-Muḥammad"],
    ["لَمُنْقَلِبُونَ", "la-munqalibūn"],
  ]);

  test.each([
    ["وَلِيُّهَا", "son Protecteur", "waliyyuhā"],
    ["وَعَدْتَهُ", "Tu lui as promis", "waʿadtah"],
    ["وَحْدَهُ", "et Lui seul", "waḥdah"],
    ["وَلَدِي", "éternel enfant", "waladī"],
    ["فَضْلِكَ", "Ta grâce", "faḍlik"],
    ["لِسَانِي", "de ma langue", "lisānī"],
    ["بِطَانَةٌ", "un confident", "biṭānah"],
  ])("the first root letter of %s gets no hyphen", (text, gloss, expected) => {
    expect(transcribePhrase(pronounceText(text, gloss))).toBe(expected);
  });
});

describe("Latin spelling", () => {
  testTranscriptions([
    ["أَسْهَلُ", "as·hal"],
    ["أَتْهَمَ", "at·ham"],
    ["أَشْهَدُ", "ashhad"],
    ["آلِ إِبْرَاهِيمَ", "āli Ibrāhīm"],
    ["الْهُدَى، وَالتُّقَى،", "al-hudā, wa-t-tuqā"],
    ["الْبَأْسَ، اشْفِنَا", "al-baʾsa shfinā"],
  ]);
});

test.each([
  ["اللَّهُمَّ اغْفِرْ لِي", ["Allāhumma", "ighfir", "lī"]],
  ["فِي النَّارِ", ["fī", "an-nār"]],
  ["مُحَمَّدًا الْوَسِيلَةَ", ["Muḥammadan", "al-wasīlah"]],
  ["اللَّهُمَّ أْجُرْنِي", ["Allāhumma", "ūjurnī"]],
  ["ثُمَّ ائْذَنْ", ["thumma", "īdhan"]],
])("the isolated forms of %s are %j", (text, expected) => {
  expect(pronounceText(text).map(({ isolated }) => transcribeWord(isolated))).toEqual(expected);
});

test.each([
  ["اللَّهُ", true],
  ["عَلَى اللَّهِ", true],
  ["بِسْمِ اللَّهِ", false],
  ["فِي اللَّهِ", false],
  ["الْحَمْدُ لِلَّهِ", false],
])("in %s, the lam of the divine name is heavy: %s", (text, isHeavy) => {
  expect(pronounceText(text).at(-1).inPhrase.includes("ḷ")).toBe(isHeavy);
});

test.each([
  ["اغفِرْ", "letter غ is unvowelled"],
  ["الأَرْضِ", "letter ل is unvowelled"],
  ["النَّار", "letter ر is unvowelled"],
  ["رَبّ", "letter ب is unvowelled"],
  ["يَوم", "letter و is unvowelled"],
  ["ظُلْماً", "letter م is unvowelled"],
  ["الْنَّارِ", "the article's lam takes no sign"],
  ["اِغْفِرْ", "letter ا takes no sign"],
  ["رَبَِّ", "letter ب has 2 vowel signs"],
  ["رَبِّ,", "unexpected character U+002C"],
  ["", "the word has no vowel"],
])("%s is rejected: %s", (text, message) => {
  expect(() => parseWord(text, "gloss")).toThrow(message);
});
