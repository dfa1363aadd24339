id: 44
order: 44
topic: daily
title:
  ar: عند الخروج من البيت
  fr: En sortant de chez soi
source:
  book_number: 82
  narrator:
    ar: أم سلمة
    fr: Umm Salama
  collections:
    abu_dawud: 5094
    tirmidhi: 3427
  grade: sahih
  graded_by: [albani]
phrases:
  - words:
      - بِسْمِ: au nom
      - اللَّهِ،: d’Allah
      - تَوَكَّلْتُ: je m’en remets
      - عَلَى: à
      - اللَّهِ.: Allah
    fr: Au nom d’Allah, je m’en remets à Allah.
  - words:
      - اللَّهُمَّ: Ô Allah
      - إِنِّي: certes, je
      - أَعُوذُ: je cherche refuge
      - بِكَ: auprès de Toi
    fr: Ô Allah, je cherche refuge auprès de Toi
  - words:
      - أَنْ: contre le fait que
      - أَضِلَّ: je m’égare
      - أَوْ: ou
      - أُضَلَّ،: je sois égaré
    fr: pour ne pas m’égarer ni être égaré,
  - words:
      - أَوْ: ou
      - أَزِلَّ: je trébuche
      - أَوْ: ou
      - أُزَلَّ،: on me fasse trébucher
    fr: ni faire un faux pas ni y être poussé,
  - words:
      - أَوْ: ou
      - أَظْلِمَ: je commette une injustice
      - أَوْ: ou
      - أُظْلَمَ،: je subisse une injustice
    fr: ni commettre une injustice ni en subir une,
  - words:
      - أَوْ: ou
      - أَجْهَلَ: j’agisse comme un ignorant
      - أَوْ: ou
      - يُجْهَلَ: on agisse comme un ignorant
      - عَلَيَّ: envers moi
    fr: ni me conduire comme un ignorant ni subir une telle conduite.
explanation:
  ar: >-
    أخبرت أم سلمة رضي الله عنها أن النبي ﷺ كان يقول هذا الدعاء إذا خرج من بيته. ومن خرج خالط الناس،
    فيبدأ باسم الله والتوكل عليه، ثم يستعيذ من أربعة أمور: الضلال والزلل والظلم والجهل. ويأتي كل فعل
    مرتين، مبنيًّا للمعلوم ثم للمجهول، فيسأل الداعي ألّا يصدر ذلك منه وألّا يصيبه من غيره. والفرق
    بين الفعلين في الأزواج الثلاثة الأولى بالحركات وحدها، فتحسُن العناية بها عند الحفظ.
  fr: >-
    Umm Salama rapporte que le Prophète ﷺ disait cette invocation en sortant de chez lui. Sortir,
    c’est se mêler aux gens : on s’en remet donc à Allah, puis on cherche refuge contre l’égarement,
    le faux pas, l’injustice et la conduite ignorante. Chaque verbe revient deux fois, à l’actif
    puis au passif, car on demande de n’en être ni l’auteur ni la victime. Dans les trois premières
    paires, seules les voyelles distinguent les deux formes : il faut y prendre garde en les
    apprenant.
glossary:
  - term: تَوَكَّلْتُ
    ar: اعتمدت على الله وفوضت إليه أمري.
    fr: S’appuyer sur Allah et Lui confier l’issue de ce que l’on entreprend.
  - term: أَضِلَّ أَوْ أُضَلَّ
    ar: أحيد عن الحق بنفسي، أو يصرفني عنه غيري.
    fr: Quitter le droit chemin de soi-même, ou en être détourné par un autre.
  - term: أَزِلَّ
    ar: "بالزاي: أقع في الخطأ من غير قصد، مأخوذ من زلّة القدم."
    fr: >-
      Glisser, comme le pied qui dérape : tomber dans la faute sans l’avoir voulu.
  - term: أَجْهَلَ
    ar: أفعل فعل الجُهّال من السَّفَه والإيذاء، والجهل هنا ضد الحِلم.
    fr: >-
      L’ignorance est ici une conduite : s’emporter, être grossier ou blessant.
