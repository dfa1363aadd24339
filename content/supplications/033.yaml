id: 33
order: 33
topic: prayer
title:
  ar: الصلاة على النبي ﷺ
  fr: La prière sur le Prophète ﷺ
source:
  book_number: 1405
  narrator:
    ar: كعب بن عجرة
    fr: Kaab ibn Ujra
  collections:
    bukhari: 6357
    muslim: 406
  grade: sahih
  graded_by: [bukhari, muslim]
phrases:
  - words:
      - اللَّهُمَّ: Ô Allah
      - صَلِّ: prie
      - عَلَى: sur
      - مُحَمَّدٍ: Muhammad
      - وَعَلَى: et sur
      - آلِ: la famille
      - مُحَمَّدٍ،: de Muhammad
    fr: Ô Allah, prie sur Muhammad et sur la famille de Muhammad,
  - words:
      - كَمَا: comme
      - صَلَّيْتَ: Tu as prié
      - عَلَى: sur
      - آلِ: la famille
      - إِبْرَاهِيمَ،: d’Ibrahim
    fr: comme Tu as prié sur la famille d’Ibrahim.
  - words:
      - إِنَّكَ: certes, Tu es
      - حَمِيدٌ: Digne de louange
      - مَجِيدٌ.: Glorieux
    fr: Tu es certes Digne de louange et Glorieux.
  - words:
      - اللَّهُمَّ: Ô Allah
      - بَارِكْ: répands la bénédiction
      - عَلَى: sur
      - مُحَمَّدٍ: Muhammad
      - وَعَلَى: et sur
      - آلِ: la famille
      - مُحَمَّدٍ،: de Muhammad
    fr: Ô Allah, bénis Muhammad et la famille de Muhammad,
  - words:
      - كَمَا: comme
      - بَارَكْتَ: Tu as répandu la bénédiction
      - عَلَى: sur
      - آلِ: la famille
      - إِبْرَاهِيمَ،: d’Ibrahim
    fr: comme Tu as béni la famille d’Ibrahim.
  - words:
      - إِنَّكَ: certes, Tu es
      - حَمِيدٌ: Digne de louange
      - مَجِيدٌ: Glorieux
    fr: Tu es certes Digne de louange et Glorieux.
explanation:
  ar: >-
    قال الصحابة للنبي ﷺ: قد علِمنا كيف نسلّم عليك، فكيف نصلي عليك؟ فعلّمهم هذه الصيغة. وهي شطران
    متماثلان: يسأل الداعي في الأول الصلاة على محمد ﷺ وآله، وفي الثاني البركة عليهم، ويتوسّل في
    كليهما بما سبق من فضل الله على آل إبراهيم. ولفظ هذه الرواية «على آل إبراهيم» في الموضعين، أما
    الصيغة المشهورة «على إبراهيم وعلى آل إبراهيم» فرواية أخرى عند البخاري.
  fr: >-
    Les Compagnons dirent au Prophète ﷺ qu’ils savaient déjà le saluer, et lui demandèrent comment
    prier sur lui : il leur enseigna cette formule. Ses deux moitiés se répondent : la première
    demande à Allah d’honorer Muhammad ﷺ et sa famille, la seconde de les bénir, chacune en
    rappelant la faveur déjà accordée à la famille d’Ibrahim (Abraham). Cette version dit les deux
    fois « la famille d’Ibrahim » ; la formule plus longue et bien connue, « Ibrahim et la famille
    d’Ibrahim », est une autre version rapportée par al-Bukhari.
glossary:
  - term: صَلِّ
    ar: صلاة الله على نبيه ثناؤه عليه عند الملائكة وتعظيمه له.
    fr: >-
      Venant d’Allah, « prier sur » le Prophète ﷺ signifie l’honorer et faire son éloge auprès des
      anges.
  - term: آلِ
    ar: "أهل بيته، وقيل: أتباعه على دينه."
    fr: >-
      Les gens de sa maison ou, selon une autre explication, tous ceux qui suivent sa religion.
  - term: حَمِيدٌ
    ar: المحمود في ذاته وصفاته وأفعاله.
    fr: Celui qui mérite la louange pour ce qu’Il est et pour ce qu’Il fait.
  - term: مَجِيدٌ
    ar: العظيم الشأن، الواسع الكرم.
    fr: Celui dont la grandeur et la générosité sont immenses.
  - term: بَارِكْ
    ar: من البركة، وهي كثرة الخير وثباته.
    fr: "De « baraka » : un bien abondant et qui dure."
explanation_audio:
  url: https://files.zadapps.info/binbaz.org.sa/fatawa/fatawa_dross/%D9%85%D8%B9%D9%86%D9%89%20%D8%A7%D9%84%D9%84%D9%87%D9%85%20%D8%B5%D9%84%20%D8%B9%D9%84%D9%89%20%D9%85%D8%AD%D9%85%D8%AF.mp3
  speaker:
    ar: عبد العزيز بن باز
    fr: Abd al-Aziz ibn Baz
  site: binbaz.org.sa
