id: 28
order: 28
topic: prayer
title:
  ar: بعد الوضوء
  fr: Après les ablutions
source:
  book_number: 1032
  narrator:
    ar: عمر بن الخطاب
    fr: Omar ibn al-Khattab
  collections:
    tirmidhi: 55
  grade: sahih
  graded_by: [albani]
phrases:
  - words:
      - اللَّهُمَّ: Ô Allah
      - اجْعَلْنِي: place-moi
      - مِنَ: parmi
      - التَّوَّابِينَ،: ceux qui se repentent sans cesse
    fr: Ô Allah, place-moi parmi ceux qui se repentent sans cesse,
  - words:
      - وَاجْعَلْنِي: et place-moi
      - مِنَ: parmi
      - الْمُتَطَهِّرِينَ: ceux qui se purifient
    fr: et place-moi parmi ceux qui se purifient.
explanation:
  ar: >-
    يُقال هذا الدعاء بعد إسباغ الوضوء وقول: «أشهد أن لا إله إلا الله وحده لا شريك له، وأشهد أن
    محمدًا عبده ورسوله». وفي حديث عمر رضي الله عنه عند مسلم أن من توضأ فأسبغ ثم قال هاتين الشهادتين
    فُتحت له أبواب الجنة الثمانية. أما هذا الدعاء فزيادة رواها الترمذي وليست عند مسلم، وقد صحّحها
    الألباني، وذكر الترمذي أن في إسنادها اضطرابًا. وهو يجمع بين طهارتين: طهارة القلب بالتوبة، وطهارة
    البدن بالماء.
  fr: >-
    Cette invocation se dit après des ablutions soignées, à la suite des deux attestations : «
    J’atteste qu’il n’y a de divinité qu’Allah, seul, sans associé, et j’atteste que Muhammad est
    Son serviteur et Son messager. » Selon le hadith d’Omar rapporté par Muslim, les huit portes du
    Paradis s’ouvrent à qui fait ainsi ses ablutions puis prononce ces attestations. L’invocation
    elle-même est un ajout rapporté par at-Tirmidhi et absent chez Muslim ; al-Albani la juge
    authentique, tandis qu’at-Tirmidhi relève des incohérences dans sa chaîne de transmission. Elle
    réunit deux puretés : celle du cœur par le repentir et celle du corps par l’eau.
glossary:
  - term: التَّوَّابِينَ
    ar: جمع توّاب، وهو كثير الرجوع إلى الله، كلما أذنب تاب.
    fr: "Forme intensive : ceux qui reviennent à Allah après chaque faute."
  - term: الْمُتَطَهِّرِينَ
    ar: الحريصين على الطهارة من الأحداث والأنجاس، والمتنزهين عن الذنوب.
    fr: >-
      Ceux qui veillent à la pureté de leur corps et se tiennent à l’écart des péchés.
