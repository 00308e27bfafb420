export const audit = {
  actions: {
    resident: {
      create: '{{who}} registered {{resident}}',
      edit: '{{who}} changed the details of {{resident}}',
      away: '{{who}} marked {{resident}} as away',
      return: '{{who}} marked {{resident}} as back',
      correct_absence: '{{who}} corrected an absence of {{resident}}',
      review: '{{who}} confirmed the medication review of {{resident}}',
    },
    medication: {
      create: '{{who}} ordered {{item}} for {{resident}}',
      edit: '{{who}} changed the order of {{item}} for {{resident}}',
      stop: '{{who}} stopped {{item}} for {{resident}}',
      override:
        '{{who}} overrode an allergy warning on {{item}} for {{resident}}',
    },
    dose: {
      record: '{{who}} recorded a dose of {{item}} for {{resident}}',
      followUp: '{{who}} recorded the effect of {{item}} on {{resident}}',
    },
    drugEntry: {
      create:
        '{{who}} made an entry in the register of {{item}} for {{resident}}',
      witness:
        '{{who}} witnessed an entry in the register of {{item}} for {{resident}}',
      dispute:
        '{{who}} disputed an entry in the register of {{item}} for {{resident}}',
      strike:
        '{{who}} struck through an entry in the register of {{item}} for {{resident}}',
      explain:
        '{{who}} explained a discrepancy in the register of {{item}} for {{resident}}',
    },
    vitals: {
      record: '{{who}} recorded vitals for {{resident}}',
      amend: '{{who}} amended vitals for {{resident}}',
      strike: '{{who}} struck through vitals for {{resident}}',
    },
    notes: {
      record: '{{who}} wrote a note on {{resident}}',
      amend: '{{who}} amended a note on {{resident}}',
      strike: '{{who}} struck through a note on {{resident}}',
    },
    dailyCare: {
      record: '{{who}} recorded daily care for {{resident}}',
      amend: '{{who}} amended daily care for {{resident}}',
      strike: '{{who}} struck through daily care for {{resident}}',
    },
    careTargets: {
      edit: '{{who}} changed the turning and fluid targets of {{resident}}',
    },
    carePlan: {
      create: '{{who}} added the goal "{{item}}" for {{resident}}',
      edit: '{{who}} changed the goal "{{item}}" for {{resident}}',
    },
    careTask: {
      tick: '{{who}} updated the task "{{item}}" for {{resident}}',
    },
    handover: {
      give: '{{who}} gave the handover for {{item}}',
      acknowledge: '{{who}} acknowledged the handover for {{item}}',
    },
    heldWrite: {
      decide: '{{who}} reviewed a record left by {{person}}: {{item}}',
    },
    incidents: {
      record: '{{who}} reported an incident involving {{resident}}',
      amend: '{{who}} amended an incident involving {{resident}}',
      strike: '{{who}} struck through an incident involving {{resident}}',
      followUp: '{{who}} followed up an incident involving {{resident}}',
      signOff: '{{who}} signed off an incident involving {{resident}}',
      addPhoto: '{{who}} added a photo to an incident involving {{resident}}',
    },
    alert: {
      acknowledge: '{{who}} acknowledged an alert about {{item}}',
    },
    printout: {
      transfer_sheet:
        '{{who}} printed the hospital transfer sheet of {{resident}}',
      mar_chart: '{{who}} printed the monthly MAR chart for {{item}}',
      rounds: '{{who}} printed the rounds for {{item}}',
      register: '{{who}} printed the resident register',
      whole_record: '{{who}} printed the whole record of {{resident}}',
      incident:
        '{{who}} printed the report of an incident involving {{resident}}',
    },
    residents: {
      import: '{{who}} imported a list of residents',
      export: '{{who}} exported the list of residents',
    },
    products: {
      import: '{{who}} imported a list of products',
      export: '{{who}} exported the list of products',
    },
    timesheet: {
      export: '{{who}} exported the timesheet',
    },
    staff: {
      add: '{{who}} added {{person}} to the staff',
      edit: '{{who}} changed the staff details of {{person}}',
      temporary_password: '{{who}} gave {{person}} a temporary password',
    },
    invitation: {
      send: '{{who}} sent an invitation to {{item}}',
      resend: '{{who}} sent the invitation to {{item}} again',
      withdraw: '{{who}} withdrew the invitation to {{item}}',
      accept: '{{who}} accepted an invitation and joined the centre',
    },
    payslip: {
      upload: '{{who}} uploaded a payslip',
      assign: '{{who}} chose whose a payslip is',
      publish: '{{who}} published payslips',
      withdraw: '{{who}} withdrew a payslip',
    },
    attendance: {
      clock_in: '{{who}} clocked in',
      clock_out: '{{who}} clocked out',
      add: '{{who}} added an attendance record for {{person}}',
      correct: '{{who}} corrected an attendance record of {{person}}',
    },
    shift: {
      place: '{{who}} rostered a shift for {{person}}',
      edit: '{{who}} changed a shift of {{person}}',
      remove: '{{who}} removed a shift of {{person}}',
    },
    roster: {
      copy: '{{who}} copied the roster from the week before',
      publish: '{{who}} published the roster',
      discard: '{{who}} discarded the draft roster',
    },
    presets: {
      edit: '{{who}} changed the shift times',
    },
    request: {
      submit: '{{who}} sent a request for approval',
      decide: '{{who}} decided a request from {{person}}',
      cancel: '{{who}} cancelled a request',
      withdraw: '{{who}} withdrew a request from {{person}}',
    },
    absence: {
      record: '{{who}} recorded an absence for {{person}}',
    },
    leaveBalance: {
      adjust: '{{who}} adjusted the leave entitlement of {{person}}',
    },
    leavePolicy: {
      edit: '{{who}} changed the leave rules',
    },
    holidays: {
      edit: '{{who}} changed the public holidays',
    },
    product: {
      create: '{{who}} added the product {{item}}',
      edit: '{{who}} changed the product {{item}}',
    },
    stock: {
      move: '{{who}} recorded a stock movement of {{item}}',
      count: '{{who}} counted the stock of {{item}}',
    },
    enquiry: {
      create: '{{who}} took an enquiry from {{item}}',
      edit: '{{who}} updated the enquiry from {{item}}',
    },
    channel: {
      create: '{{who}} started the channel {{item}}',
      rename: '{{who}} renamed a channel',
    },
    centre: {
      create: '{{who}} set up {{item}}',
      edit: '{{who}} changed the details of {{item}}',
    },
  },
};
