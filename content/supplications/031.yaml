id: 31
order: 31
topic: prayer
title:
  ar: "في السجود: مغفرة الذنب كله"
  fr: "En prosternation : tous mes péchés"
source:
  book_number: 1429
  narrator:
    ar: أبو هريرة
    fr: Abu Hurayra
  collections:
    muslim: 483
  grade: sahih
  graded_by: [muslim]
phrases:
  - words:
      - اللَّهُمَّ: Ô Allah
      - اغْفِرْ: pardonne
      - لِي: à moi
      - ذَنْبِي: mes péchés
      - كُلَّهُ،: tous
    fr: Ô Allah, pardonne-moi tous mes péchés,
  - words:
      - دِقَّهُ: les petits
      - وَجِلَّهُ،: et les grands
    fr: les petits et les grands,
  - words:
      - وَأَوَّلَهُ: et les premiers
      - وَآخِرَهُ،: et les derniers
    fr: les premiers et les derniers,
  - words:
      - وَعَلَانِيَتَهُ: et ceux commis en public
      - وَسِرَّهُ: et ceux commis en secret
    fr: ceux commis en public et ceux commis en secret.
explanation:
  ar: >-
    روى أبو هريرة رضي الله عنه أن النبي ﷺ كان يقول هذا الدعاء في سجوده. يطلب الداعي فيه مغفرة ذنبه
    كله، ثم يفصّله في ثلاثة أزواج متقابلة: بحسب قدره، وبحسب زمنه، وبحسب ظهوره وخفائه. وكانت كلمة
    «كله» تكفي، لكن التفصيل يُظهر الافتقار إلى الله، ويذكّر العبد بما قد يستصغره أو ينساه من ذنوبه.
  fr: >-
    Abu Hurayra rapporte que le Prophète ﷺ disait cette invocation dans sa prosternation. On y
    demande le pardon de tous ses péchés, puis on les détaille en trois paires de contraires : selon
    leur gravité, selon leur moment, et selon qu’ils ont été vus ou non. Le mot « tous » aurait
    suffi, mais l’énumération exprime le besoin que l’on a d’Allah et rappelle les fautes que l’on
    minimise ou que l’on oublie.
glossary:
  - term: ذَنْبِي
    ar: مفرد مضاف يعمّ الذنوب جميعها.
    fr: "Littéralement « mon péché » : ce singulier englobe toutes les fautes."
  - term: دِقَّهُ
    ar: "بكسر الدال: صغيره وقليله."
    fr: >-
      Ce qui est menu dans le péché, les petites fautes ; on prononce « diqqahū », avec un « i ».
  - term: وَجِلَّهُ
    ar: "بكسر الجيم: كبيره وكثيره."
    fr: >-
      Ce qui est considérable dans le péché, les grandes fautes ; on prononce « jillah », avec un «
      i ».
  - term: وَعَلَانِيَتَهُ
    ar: ما ظهر منه للناس، وضده السر، وهما في علم الله سواء.
    fr: >-
      Ce qui a été fait au vu des gens, par opposition au secret ; Allah connaît l’un comme l’autre.
