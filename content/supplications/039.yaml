id: 39
order: 39
topic: daily
title:
  ar: الاستعاذة بكلمات الله التامات
  fr: Les paroles parfaites d’Allah
source:
  book_number: 1452
  narrator:
    ar: أبو هريرة
    fr: Abu Hurayra
  collections:
    muslim: 2709
  grade: sahih
  graded_by: [muslim]
phrases:
  - words:
      - أَعُوذُ: je cherche refuge
      - بِكَلِمَاتِ: dans les paroles
      - اللَّهِ: d’Allah
      - التَّامَّاتِ: parfaites
    fr: Je cherche refuge dans les paroles parfaites d’Allah
  - words:
      - مِنْ: contre
      - شَرِّ: le mal
      - مَا: de ce que
      - خَلَقَ: Il a créé
    fr: contre le mal de ce qu’Il a créé.
explanation:
  ar: >-
    جاء رجل إلى النبي ﷺ يشكو ما لقي من عقرب لدغته في الليلة الماضية. فأخبره أنه لو قال هذه الكلمات
    حين أمسى لم تضرّه. فهي استعاذة تُقال في المساء، يحتمي فيها العبد بكلام الخالق من شر المخلوق.
    ولفظها عامّ لا يخصّ العقرب، بل يشمل كل ما فيه أذًى من إنسان أو حيوان أو غيرهما.
  fr: >-
    Un homme vint se plaindre au Prophète ﷺ de ce qu’il avait enduré la nuit précédente, piqué par
    un scorpion. Le Prophète ﷺ lui répondit que s’il avait dit ces mots le soir venu, le scorpion ne
    lui aurait pas nui. C’est donc une demande de protection du soir, où l’on s’abrite dans la
    parole du Créateur contre le mal des créatures. Sa formulation ne se limite pas au scorpion :
    elle couvre tout ce qui peut nuire, être humain, animal ou autre.
glossary:
  - term: بِكَلِمَاتِ اللَّهِ
    ar: كلامه سبحانه، ومنه القرآن، ومنه أمره النافذ في خلقه.
    fr: >-
      La parole d’Allah, qui comprend le Coran et les ordres par lesquels Il gouverne la création.
  - term: التَّامَّاتِ
    ar: "الكاملات التي لا يدخلها نقص ولا عيب، وقيل: النافعة الشافية."
    fr: >-
      Complètes, sans manque ni défaut ; on l’explique aussi par « bénéfiques et salutaires ».
  - term: شَرِّ مَا خَلَقَ
    ar: شر كل مخلوق فيه شر، وليس المعنى أن كل مخلوق شر.
    fr: >-
      Le mal que peut causer une créature, sans que toute créature soit mauvaise pour autant.
