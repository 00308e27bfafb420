/** Words that name no substance, in English and Malay, by the part they play. */
export const VOCABULARY = {
  /** Says that a medicine is meant, without saying which. */
  form: `drug medicine medication med ubat ubatan pill pil tablet tab caplet
    capsule cap kapsul softgel syrup syr sirap suspension susp solution soln
    mixture mist elixir linctus liquid cecair emulsion drop gutt titis cream
    krim ointment oint salap gel emulgel jelly lotion losyen liniment balm
    spray semburan inhaler inh mdi inhalation evohaler accuhaler turbuhaler
    easyhaler respimat handihaler breezhaler ellipta rapihaler neb nebule
    nebuliser respule injection inj injectable suntikan cucuk infusion vial
    ampoule amp syringe penfill flexpen flextouch kwikpen solostar cartridge pen
    patch suppository supp pessary enema sachet granule powder serbuk lozenge
    mouthwash gargle shampoo wash paint scrub oil minyak supplement`,

  salt: `sodium natrium disodium sod hydrochloride hcl dihydrochloride
    hydrobromide hbr sulphate bisulphate phosphate acetate maleate besylate
    mesylate tartrate succinate fumarate hemifumarate citrate bromide
    chloride oxalate valerate propionate dipropionate furoate acetonide butyrate
    gluconate lactate carbonate hydroxide oxide stearate ethylsuccinate ethyl
    decanoate axetil etexilate medoxomil cilexetil disoproxil erbumine arginine
    tert butylamine trometamol diethylamine hyclate xinafoate hydrogen
    monohydrate dihydrate trihydrate hemihydrate sesquihydrate heptahydrate
    anhydrous crystalline acid`,

  /** Beside a name, may mark a product with further ingredients. */
  variant: `co plus extra forte duo trio comp compound compositum complex combi
    max ultra met am dm cold flu cough sinus night menstrual expectorant`,

  negator: `no not non nil none never neither nor without cannot cant dont doesnt
    didnt denies denied negative nka nkda nkfa nkdfa nkma tiada tidak tak takde
    tade xde xda bukan jangan tanpa`,

  reaction: `rash rashes ruam itch itchy itching itchiness pruritus gatal hives
    urticaria gegata swelling swollen swell bengkak angioedema oedema puffy
    anaphylaxis anaphylactic shock sjs stevens johnson syndrome dress eruption
    blister melepuh redness merah wheeze wheezing bronchospasm asthma asma lelah
    sob breathless shortness difficulty sesak semput nausea loya mual vomit
    vomiting muntah diarrhoea cirit birit upset gastritis gastric ulcer bleed
    bleeding dizzy dizziness giddy giddiness pening headache drowsy drowsiness
    confusion delirium collapse pengsan palpitation batuk sneezing bersin
    rhinitis resdung eczema myalgia cramp`,

  ordinary: `allergy allergies allergic allergen alah alahan alergi alergik
    reaction reaksi tindak balas adverse adr effect side kesan sensitive
    sensitivity hypersensitivity intolerance intolerant known diketahui history
    hx sejarah avoid elak elakkan cause caused causing menyebabkan get gets got
    kena naik develop developed give given beri bagi take takes taken taking took
    makan ambil minum use used guna tolerate tolerates tolerated tolerating tahan
    can boleh able ok okay fine safe well sesuai problem issue masalah
    severe mild moderate teruk ringan suspected possible probable confirmed
    reported previous previously past since sejak ago year tahun child childhood
    pernah dulu patient pt pesakit resident family daughter son doctor dr she he
    dia class group type kumpulan jenis golongan based related containing product
    certain some multiple several stated stating says according hospital clinic
    all any other semua sebarang lain also juga only sahaja saja so far now
    and or dan atau serta to of in on at as by for from with if when after before
    the an is was are has have had do does did it ada yang kepada pada terhadap
    dengan untuk bila jika kalau selepas lepas sebelum
    but except however although apart besides than tapi tetapi kecuali selain
    melainkan namun cuma hanya food makanan environmental
    face facial muka eye mata lip bibir tongue throat tekak mouth mulut ear
    telinga nose hidung skin kulit body badan stomach perut gi leg kaki hand knee ankle
    back chest muscle joint breath breathing nafas left right both affected area
    pain sakit fever demam sleep constipation infection hypertension diabetes
    gout wound blood pressure candida thrush fungal hay anxiety agitation
    mg mcg ug gm gram microgram ml iu unit mmol puff dose biji sudu
    od bd bid tds tid qid qds om prn stat nocte mane daily weekly hourly once
    twice every per time day week hour morning evening bedtime meal needed
    sehari kali pagi petang malam perlu apply sapu sliding scale
    oral po iv im sc sl pr subcut subcutaneous intravenous intramuscular
    sublingual topical nasal ophthalmic rectal vaginal transdermal
    sr cr mr xr xl er la ec fc odt ds hfa hm retard film coated enteric gastro
    resistant prolonged extended modified sustained controlled delayed slow
    release chewable dispersible orodispersible effervescent soluble hard soft
    aqueous sterile concentrate solvent pre filled prefilled metered pressurised
    actuation micronised sugar free flavour strength bp usp
    pharmaniaga hovid apo axcel vaxcel dyna ysp sandoz kabi stada teva duopharma
    ccm idaman royce sunward winthrop accord mylan dbl hameln`,
};

export type WordRole = keyof typeof VOCABULARY;
