id: 5
order: 5
topic: wellbeing
title:
  ar: صلاح الدين والدنيا والآخرة
  fr: Religion, vie et au-delà
source:
  book_number: 1472
  narrator:
    ar: أبو هريرة
    fr: Abu Hurayra
  collections:
    muslim: 2720
  grade: sahih
  graded_by: [muslim]
phrases:
  - words:
      - اللَّهُمَّ: Ô Allah
      - أَصْلِحْ: rends bonne
      - لِي: pour moi
      - دِينِيَ: ma religion
      - الَّذِي: qui
      - هُوَ: est
      - عِصْمَةُ: la sauvegarde
      - أَمْرِي،: de tout ce qui me concerne
    fr: Ô Allah, rends bonne ma religion, qui est ma sauvegarde ;
  - words:
      - وَأَصْلِحْ: et rends bonne
      - لِي: pour moi
      - دُنْيَايَ: ma vie d’ici-bas
      - الَّتِي: celle
      - فِيهَا: où se trouve
      - مَعَاشِي،: ma subsistance
    fr: rends bonne ma vie d’ici-bas, où se trouve ma subsistance ;
  - words:
      - وَأَصْلِحْ: et rends bonne
      - لِي: pour moi
      - آخِرَتِي: ma vie dans l’au-delà
      - الَّتِي: celle
      - فِيهَا: où se fera
      - مَعَادِي،: mon retour
    fr: rends bonne ma vie dans l’au-delà, où se fera mon retour.
  - words:
      - وَاجْعَلِ: et fais de
      - الْحَيَاةَ: la vie
      - زِيَادَةً: un surcroît
      - لِي: pour moi
      - فِي: en
      - كُلِّ: tout
      - خَيْرٍ،: bien
    fr: Fais que la vie m’apporte un surcroît de tout bien,
  - words:
      - وَاجْعَلِ: et fais de
      - الْمَوْتَ: la mort
      - رَاحَةً: un repos
      - لِي: pour moi
      - مِنْ: loin de
      - كُلِّ: tout
      - شَرٍّ: mal
    fr: et que la mort me soit un repos, loin de tout mal.
explanation:
  ar: >-
    كان النبي ﷺ يسأل ربه في هذا الدعاء صلاح أمره كله. فبدأ بالدين لأنه الذي يحفظ على العبد سائر
    شأنه، ثم ثنّى بالدنيا التي يعيش فيها، ثم بالآخرة التي يصير إليها. ثم سأل أن يكون كل يوم من عمره
    زيادة في الخير، وأن يكون الموت إذا جاء خلاصًا من الشرور. وليس في ذلك تمنٍّ للموت، وإنما هو سؤال
    لحسن العاقبة.
  fr: >-
    Par ces mots, le Prophète ﷺ confiait à Allah l’existence entière. La religion vient en premier
    parce qu’elle protège tout le reste ; suivent l’ici-bas, où l’on vit, et l’au-delà, où l’on
    retourne. On demande ensuite que chaque jour vécu ajoute du bien, et que la mort, à son heure,
    mette fin à tout mal. Ce n’est pas souhaiter mourir, mais demander une bonne fin.
glossary:
  - term: أَصْلِحْ
    ar: اجعله صالحًا مستقيمًا سالمًا من الفساد.
    fr: Rendre une chose bonne et saine, en réparant ce qui y est abîmé.
  - term: عِصْمَةُ أَمْرِي
    ar: ما أعتصم به ويحفظ عليّ شأني كله.
    fr: Ce à quoi je me tiens et qui protège de la ruine tout ce qui me concerne.
  - term: مَعَاشِي
    ar: عيشي وما تقوم به حياتي.
    fr: Ma vie quotidienne et les moyens qui la rendent possible.
  - term: مَعَادِي
    ar: مرجعي ومصيري بعد الموت.
    fr: Mon retour à Allah après la mort, et le lieu de ce retour.
