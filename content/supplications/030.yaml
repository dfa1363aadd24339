id: 30
order: 30
topic: prayer
title:
  ar: في الركوع والسجود
  fr: Inclinaison et prosternation
source:
  book_number: 1425
  narrator:
    ar: عائشة
    fr: Aïcha
  collections:
    bukhari: 817
    muslim: 484
  grade: sahih
  graded_by: [bukhari, muslim]
phrases:
  - words:
      - سُبْحَانَكَ: gloire à Toi
      - اللَّهُمَّ: Ô Allah
      - رَبَّنَا: notre Seigneur
      - وَبِحَمْدِكَ،: et par Ta louange
    fr: Gloire et louange à Toi, ô Allah, notre Seigneur.
  - words:
      - اللَّهُمَّ: Ô Allah
      - اغْفِرْ: pardonne
      - لِي: à moi
    fr: Ô Allah, pardonne-moi.
explanation:
  ar: >-
    أخبرت عائشة رضي الله عنها أن النبي ﷺ كان يُكثر أن يقول هذه الكلمات في ركوعه وسجوده. وهي تجمع على
    قِصَرها ثلاثة أمور: تنزيه الله عن كل نقص، وحمده على كماله ونِعَمه، وسؤاله المغفرة. وفيها يتقدم
    الثناء على الطلب، فيعظّم المصلي ربه بلسانه وهو خاضع له ببدنه، ثم يسأله حاجته.
  fr: >-
    Aïcha rapporte que le Prophète ﷺ disait souvent ces mots dans son inclinaison et sa
    prosternation. Si brefs soient-ils, ils réunissent trois choses : déclarer Allah exempt de tout
    défaut, Le louer et Lui demander pardon. L’éloge y précède la demande : celui qui prie exalte
    son Seigneur pendant que son corps s’abaisse devant Lui, puis il Lui dit son besoin.
glossary:
  - term: سُبْحَانَكَ
    ar: أنزّهك عن كل نقص وعن كل ما لا يليق بك.
    fr: >-
      « Je Te déclare pur de tout défaut et de tout ce qui n’est pas digne de Toi. »
  - term: وَبِحَمْدِكَ
    ar: "أسبّحك حامدًا لك، وقيل: بتوفيقك الذي تُحمد عليه سبّحتُك."
    fr: >-
      Littéralement « et par Ta louange » : je Te glorifie tout en Te louant.
  - term: اغْفِرْ
    ar: استر ذنبي وتجاوز عنه، وأصل الغَفْر التغطية.
    fr: >-
      Le verbe signifie d’abord « couvrir » : cacher la faute et ne pas la punir.
