id: 16
order: 16
topic: refuge
title:
  ar: شر السمع والبصر واللسان
  fr: L’ouïe, la vue et la langue
source:
  book_number: 1483
  narrator:
    ar: شكل بن حميد
    fr: Shakal ibn Humayd
  collections:
    abu_dawud: 1551
    tirmidhi: 3492
  grade: sahih
  graded_by: [albani]
phrases:
  - words:
      - اللَّهُمَّ: Ô Allah
      - إِنِّي: certes, je
      - أَعُوذُ: je cherche refuge
      - بِكَ: auprès de Toi
      - مِنْ: contre
      - شَرِّ: le mal
      - سَمْعِي،: de mon ouïe
    fr: Ô Allah, je cherche refuge auprès de Toi contre le mal de mon ouïe,
  - words:
      - وَمِنْ: et contre
      - شَرِّ: le mal
      - بَصَرِي،: de ma vue
    fr: contre le mal de ma vue,
  - words:
      - وَمِنْ: et contre
      - شَرِّ: le mal
      - لِسَانِي،: de ma langue
    fr: contre le mal de ma langue,
  - words:
      - وَمِنْ: et contre
      - شَرِّ: le mal
      - قَلْبِي،: de mon cœur
    fr: contre le mal de mon cœur
  - words:
      - وَمِنْ: et contre
      - شَرِّ: le mal
      - مَنِيِّي: de ma semence (mon désir charnel)
    fr: et contre le mal de mon désir charnel.
explanation:
  ar: >-
    طلب شَكَل بن حُمَيد رضي الله عنه من النبي ﷺ أن يعلّمه دعاءً، فعلّمه هذه الاستعاذة. وفيها خمسة
    أبواب تدخل منها الذنوب: السمع والبصر واللسان والقلب والشهوة. وهي كلها نِعَم من الله، وإنما شرها
    أن تُستعمل فيما لا يرضيه. فالداعي هنا يستعيذ من شر يأتيه من نفسه، ويسأل ربه أن يحفظ عليه جوارحه.
  fr: >-
    Shakal ibn Humayd demanda au Prophète ﷺ de lui apprendre une invocation, et il lui enseigna
    celle-ci. Elle passe en revue cinq voies par lesquelles on peut pécher : l’ouïe, la vue, la
    langue, le cœur et le désir. Toutes sont des dons d’Allah, dont le mal ne tient qu’à l’usage que
    l’on en fait. On demande donc ici à être protégé de soi-même.
glossary:
  - term: شَرِّ سَمْعِي
    ar: أن أستمع إلى ما لا يرضي الله، كالغِيبة والباطل.
    fr: Prêter l’oreille à ce qui déplaît à Allah, comme la médisance.
  - term: شَرِّ قَلْبِي
    ar: ما يضمره من اعتقاد فاسد أو حقد أو كِبْر.
    fr: >-
      Ce que le cœur peut abriter : croyance fausse, rancune ou orgueil.
  - term: مَنِيِّي
    ar: >-
      المَنِيّ ماء الشهوة، والمراد أن تغلبني الشهوة فأقع في الحرام. وهو بفتح الميم وتشديد الياء
      الأولى.
    fr: >-
      Littéralement « ma semence » : le désir sexuel, quand il entraîne vers l’interdit. À ne pas
      confondre avec « minnī », qui veut dire « de moi ».
