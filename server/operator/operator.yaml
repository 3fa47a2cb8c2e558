# The operator's file: the company, its cities, tariffs, rental packages and promos.
#
# Write a copy with `citycab init-operator FILE`, edit it, set OPERATOR_FILE to its path and restart.
# A change never alters a booking that is already made. Prices are in rupees (12 or 12.50), times are India's,
# and a point is "latitude, longitude", as a map app copies it. Indent with spaces, and put "double quotes" around
# any text that has a : or a # in it.
#
# The service areas, points, prices and notes below are model-written samples. Replace them with your own,
# and check your prices against your state's fare orders.

# Who runs the service. Remove the "# " that starts each line, and put in your own details.
company:
#   name: Example Cabs Private Limited
#   address: 1 Example Road, Mumbai 400001
#   gstin: 27AAPFU0939F1ZV # With it, each paid trip gets a tax invoice.
#   gstPct: 5 # The tax that your fares include.
#   helpline: 1800 000 0000
#   sosPhone: 90000 00000 # The control room's mobile. It is texted about each SOS, and never shown to riders.
#   grievanceOfficer: A. Officer, grievance@example.com
#   privacyUrl: https://example.com/privacy
#   termsUrl: https://example.com/terms

cities:
  - id: mumbai # Bookings refer to the id, so keep it once you are live.
    name: Mumbai
    active: true # false stops new bookings here. Prefer it to deleting a city.
    policeHotline: 112
    gstStateCode: 27 # The state of your pickups here, for tax invoices.
    center: 19.076, 72.8777
    minutesPer10Km: 29 # Driving pace, from which trip times are estimated.
    # Once you have trips, `citycab check` prints this city's paceByHour and detourFactor, to paste here.
    # The corners of the area, in order around it. Pickups, and local and rental drops, must be inside.
    # Takes in Thane, Navi Mumbai and its airport, Panvel, Vasai-Virar, Kalyan and Badlapur.
    serviceArea:
      - 18.86, 72.76
      - 19.20, 72.74
      - 19.54, 72.70
      - 19.54, 72.92
      - 19.36, 73.12
      - 19.34, 73.26
      - 19.12, 73.30
      - 19.04, 73.19
      - 18.92, 73.18
      - 18.83, 72.98
    # A driver may ask between these multiples of the estimate. A rental always costs its package price.
    driverMinFactor: 0.8
    driverMaxFactor: 1.2
    # The estimate is baseFare + perKm x km + perMin x minutes, and never less than minFare.
    # Leave out a class that you do not run.
    fares:
      local:
        hatchback: { baseFare: 50, perKm: 14, perMin: 1, minFare: 100 }
        sedan: { baseFare: 60, perKm: 16, perMin: 1.25, minFare: 120 }
        suv: { baseFare: 90, perKm: 22, perMin: 1.5, minFare: 180 }
      # A return on a later day is charged for at least minKmPerDay km a day (250 if left out),
      # and allowancePerDay (300) for each day after the first.
      outstation:
        hatchback: { baseFare: 300, perKm: 12, perMin: 0, minFare: 1200, minKmPerDay: 250, allowancePerDay: 300 }
        sedan: { baseFare: 350, perKm: 13, perMin: 0, minFare: 1400 }
        suv: { baseFare: 450, perKm: 18, perMin: 0, minFare: 2000 }
    # kind is hourly, half_day or full_day. Leave out a class that a package is not sold in.
    # extraKm is charged for each completed km over includedKm, and extraHour for each started hour over hours.
    rentalPackages:
      - kind: hourly
        hours: 1
        includedKm: 10
        hatchback: { price: 250, extraKm: 10, extraHour: 120 }
        sedan: { price: 280, extraKm: 12, extraHour: 140 }
        suv: { price: 420, extraKm: 18, extraHour: 200 }
      - kind: hourly
        hours: 2
        includedKm: 20
        hatchback: { price: 450, extraKm: 10, extraHour: 120 }
        sedan: { price: 500, extraKm: 12, extraHour: 140 }
        suv: { price: 750, extraKm: 18, extraHour: 200 }
      - kind: half_day
        hours: 4
        includedKm: 40
        hatchback: { price: 750, extraKm: 10, extraHour: 120 }
        sedan: { price: 800, extraKm: 12, extraHour: 140 }
        suv: { price: 1300, extraKm: 18, extraHour: 200 }
      - kind: full_day
        hours: 8
        includedKm: 80
        hatchback: { price: 1400, extraKm: 10, extraHour: 120 }
        sedan: { price: 1500, extraKm: 12, extraHour: 140 }
        suv: { price: 2000, extraKm: 18, extraHour: 200 }
    # Shown to a rider who is picked up at any airport or railway station. Say where your cabs and counters are.
    # A note is one text, or en and hi for English and Hindi.
    pickupNotes:
      airport:
        en: Meet your driver at the cab pickup area outside arrivals. If you see our counter, its staff can help.
        hi: आगमन के बाहर कैब पिकअप क्षेत्र में अपने ड्राइवर से मिलें। हमारा काउंटर दिखे तो वहाँ के कर्मचारी मदद कर सकते हैं।
      station:
        en: Meet your driver at the cab pickup area outside the station, and call to agree on the exit.
        hi: स्टेशन के बाहर कैब पिकअप क्षेत्र में अपने ड्राइवर से मिलें, और कॉल करके निकास तय कर लें।
    # A pickup within radiusM metres of one of these shows its note instead.
    pickupPoints:
      - name: Mumbai airport, Terminal 1
        at: 19.0919, 72.8543
        radiusM: 400
        note:
          en: At Mumbai airport, Terminal 1, follow the signs from arrivals to cab pickup. If you see our counter, its staff can help.
          hi: मुंबई एयरपोर्ट के टर्मिनल 1 पर आगमन से कैब पिकअप के संकेतों के साथ चलें। हमारा काउंटर दिखे तो वहाँ के कर्मचारी मदद कर सकते हैं।
      - name: Mumbai airport, Terminal 2
        at: 19.0974, 72.8745
        radiusM: 500
        note:
          en: At Mumbai airport, Terminal 2, follow the signs from arrivals to cab pickup. If you see our counter, its staff can help.
          hi: मुंबई एयरपोर्ट के टर्मिनल 2 पर आगमन से कैब पिकअप के संकेतों के साथ चलें। हमारा काउंटर दिखे तो वहाँ के कर्मचारी मदद कर सकते हैं।

  - id: delhi
    name: Delhi
    active: true
    policeHotline: 112
    gstStateCode: 07
    center: 28.6315, 77.2167
    minutesPer10Km: 23
    # Takes in Gurugram, Faridabad, Ghaziabad, Noida, Greater Noida and the airport at Jewar.
    serviceArea:
      - 28.91, 77.00
      - 28.91, 77.24
      - 28.79, 77.52
      - 28.60, 77.62
      - 28.30, 77.68
      - 28.11, 77.70
      - 28.10, 77.52
      - 28.27, 77.42
      - 28.28, 77.24
      - 28.32, 77.04
      - 28.29, 76.86
      - 28.52, 76.81
      - 28.76, 76.86
    driverMinFactor: 0.8
    driverMaxFactor: 1.2
    fares:
      local:
        hatchback: { baseFare: 45, perKm: 13, perMin: 1, minFare: 90 }
        sedan: { baseFare: 55, perKm: 15, perMin: 1.25, minFare: 110 }
        suv: { baseFare: 85, perKm: 21, perMin: 1.5, minFare: 170 }
      outstation:
        hatchback: { baseFare: 300, perKm: 12, perMin: 0, minFare: 1200 }
        sedan: { baseFare: 350, perKm: 13, perMin: 0, minFare: 1400 }
        suv: { baseFare: 450, perKm: 18, perMin: 0, minFare: 2000 }
    rentalPackages:
      - kind: hourly
        hours: 1
        includedKm: 10
        hatchback: { price: 250, extraKm: 10, extraHour: 120 }
        sedan: { price: 280, extraKm: 12, extraHour: 140 }
        suv: { price: 420, extraKm: 18, extraHour: 200 }
      - kind: hourly
        hours: 2
        includedKm: 20
        hatchback: { price: 450, extraKm: 10, extraHour: 120 }
        sedan: { price: 500, extraKm: 12, extraHour: 140 }
        suv: { price: 750, extraKm: 18, extraHour: 200 }
      - kind: half_day
        hours: 4
        includedKm: 40
        hatchback: { price: 750, extraKm: 10, extraHour: 120 }
        sedan: { price: 800, extraKm: 12, extraHour: 140 }
        suv: { price: 1300, extraKm: 18, extraHour: 200 }
      - kind: full_day
        hours: 8
        includedKm: 80
        hatchback: { price: 1400, extraKm: 10, extraHour: 120 }
        sedan: { price: 1500, extraKm: 12, extraHour: 140 }
        suv: { price: 2000, extraKm: 18, extraHour: 200 }
    pickupNotes:
      airport:
        en: Meet your driver at the cab pickup area outside arrivals. If you see our counter, its staff can help.
        hi: आगमन के बाहर कैब पिकअप क्षेत्र में अपने ड्राइवर से मिलें। हमारा काउंटर दिखे तो वहाँ के कर्मचारी मदद कर सकते हैं।
      station:
        en: Meet your driver at the cab pickup area outside the station, and call to agree on the exit.
        hi: स्टेशन के बाहर कैब पिकअप क्षेत्र में अपने ड्राइवर से मिलें, और कॉल करके निकास तय कर लें।
    pickupPoints:
      - name: Delhi airport, Terminal 3
        at: 28.5555, 77.0844
        radiusM: 700
        note:
          en: At Delhi airport, Terminal 3, follow the signs from arrivals to cab pickup. If you see our counter, its staff can help.
          hi: दिल्ली एयरपोर्ट के टर्मिनल 3 पर आगमन से कैब पिकअप के संकेतों के साथ चलें। हमारा काउंटर दिखे तो वहाँ के कर्मचारी मदद कर सकते हैं।

  - id: bengaluru
    name: Bengaluru
    active: true
    policeHotline: 112
    gstStateCode: 29
    center: 12.9716, 77.5946
    minutesPer10Km: 34
    # Takes in the airport and Devanahalli, Hoskote, Whitefield, Electronic City, Bidadi and Nelamangala.
    serviceArea:
      - 13.29, 77.62
      - 13.29, 77.78
      - 13.09, 77.86
      - 12.86, 77.84
      - 12.76, 77.79
      - 12.73, 77.62
      - 12.76, 77.36
      - 12.96, 77.35
      - 13.14, 77.35
      - 13.22, 77.50
    driverMinFactor: 0.8
    driverMaxFactor: 1.2
    # Karnataka bars time-based fares.
    fares:
      local:
        hatchback: { baseFare: 40, perKm: 20, perMin: 0, minFare: 100 }
        sedan: { baseFare: 50, perKm: 23, perMin: 0, minFare: 115 }
        suv: { baseFare: 70, perKm: 29, perMin: 0, minFare: 160 }
      outstation:
        hatchback: { baseFare: 300, perKm: 12, perMin: 0, minFare: 1200 }
        sedan: { baseFare: 350, perKm: 13, perMin: 0, minFare: 1400 }
        suv: { baseFare: 450, perKm: 18, perMin: 0, minFare: 2000 }
    rentalPackages:
      - kind: hourly
        hours: 1
        includedKm: 10
        hatchback: { price: 250, extraKm: 10, extraHour: 120 }
        sedan: { price: 280, extraKm: 12, extraHour: 140 }
        suv: { price: 420, extraKm: 18, extraHour: 200 }
      - kind: hourly
        hours: 2
        includedKm: 20
        hatchback: { price: 450, extraKm: 10, extraHour: 120 }
        sedan: { price: 500, extraKm: 12, extraHour: 140 }
        suv: { price: 750, extraKm: 18, extraHour: 200 }
      - kind: half_day
        hours: 4
        includedKm: 40
        hatchback: { price: 750, extraKm: 10, extraHour: 120 }
        sedan: { price: 800, extraKm: 12, extraHour: 140 }
        suv: { price: 1300, extraKm: 18, extraHour: 200 }
      - kind: full_day
        hours: 8
        includedKm: 80
        hatchback: { price: 1400, extraKm: 10, extraHour: 120 }
        sedan: { price: 1500, extraKm: 12, extraHour: 140 }
        suv: { price: 2000, extraKm: 18, extraHour: 200 }
    pickupNotes:
      airport:
        en: Meet your driver at the cab pickup area outside arrivals. If you see our counter, its staff can help.
        hi: आगमन के बाहर कैब पिकअप क्षेत्र में अपने ड्राइवर से मिलें। हमारा काउंटर दिखे तो वहाँ के कर्मचारी मदद कर सकते हैं।
      station:
        en: Meet your driver at the cab pickup area outside the station, and call to agree on the exit.
        hi: स्टेशन के बाहर कैब पिकअप क्षेत्र में अपने ड्राइवर से मिलें, और कॉल करके निकास तय कर लें।
    pickupPoints:
      - name: Bengaluru airport
        at: 13.1989, 77.7069
        radiusM: 1000
        note:
          en: At Bengaluru airport, follow the signs from arrivals to cab pickup. If you see our counter, its staff can help.
          hi: बेंगलुरु एयरपोर्ट पर आगमन से कैब पिकअप के संकेतों के साथ चलें। हमारा काउंटर दिखे तो वहाँ के कर्मचारी मदद कर सकते हैं।

  - id: hyderabad
    name: Hyderabad
    active: true
    policeHotline: 112
    gstStateCode: 36
    center: 17.4065, 78.4772
    minutesPer10Km: 32
    # Takes in Secunderabad, the airport at Shamshabad, Patancheru, Medchal and Ghatkesar.
    serviceArea:
      - 17.68, 78.42
      - 17.67, 78.62
      - 17.48, 78.75
      - 17.22, 78.73
      - 17.15, 78.52
      - 17.17, 78.33
      - 17.32, 78.21
      - 17.55, 78.17
    driverMinFactor: 0.8
    driverMaxFactor: 1.2
    fares:
      local:
        hatchback: { baseFare: 45, perKm: 13, perMin: 1, minFare: 90 }
        sedan: { baseFare: 55, perKm: 15, perMin: 1.25, minFare: 110 }
        suv: { baseFare: 85, perKm: 21, perMin: 1.5, minFare: 170 }
      outstation:
        hatchback: { baseFare: 300, perKm: 12, perMin: 0, minFare: 1200 }
        sedan: { baseFare: 350, perKm: 13, perMin: 0, minFare: 1400 }
        suv: { baseFare: 450, perKm: 18, perMin: 0, minFare: 2000 }
    rentalPackages:
      - kind: hourly
        hours: 1
        includedKm: 10
        hatchback: { price: 250, extraKm: 10, extraHour: 120 }
        sedan: { price: 280, extraKm: 12, extraHour: 140 }
        suv: { price: 420, extraKm: 18, extraHour: 200 }
      - kind: hourly
        hours: 2
        includedKm: 20
        hatchback: { price: 450, extraKm: 10, extraHour: 120 }
        sedan: { price: 500, extraKm: 12, extraHour: 140 }
        suv: { price: 750, extraKm: 18, extraHour: 200 }
      - kind: half_day
        hours: 4
        includedKm: 40
        hatchback: { price: 750, extraKm: 10, extraHour: 120 }
        sedan: { price: 800, extraKm: 12, extraHour: 140 }
        suv: { price: 1300, extraKm: 18, extraHour: 200 }
      - kind: full_day
        hours: 8
        includedKm: 80
        hatchback: { price: 1400, extraKm: 10, extraHour: 120 }
        sedan: { price: 1500, extraKm: 12, extraHour: 140 }
        suv: { price: 2000, extraKm: 18, extraHour: 200 }
    pickupNotes:
      airport:
        en: Meet your driver at the cab pickup area outside arrivals. If you see our counter, its staff can help.
        hi: आगमन के बाहर कैब पिकअप क्षेत्र में अपने ड्राइवर से मिलें। हमारा काउंटर दिखे तो वहाँ के कर्मचारी मदद कर सकते हैं।
      station:
        en: Meet your driver at the cab pickup area outside the station, and call to agree on the exit.
        hi: स्टेशन के बाहर कैब पिकअप क्षेत्र में अपने ड्राइवर से मिलें, और कॉल करके निकास तय कर लें।
    pickupPoints:
      - name: Hyderabad airport
        at: 17.2362, 78.4295
        radiusM: 800
        note:
          en: At Hyderabad airport, follow the signs from arrivals to cab pickup. If you see our counter, its staff can help.
          hi: हैदराबाद एयरपोर्ट पर आगमन से कैब पिकअप के संकेतों के साथ चलें। हमारा काउंटर दिखे तो वहाँ के कर्मचारी मदद कर सकते हैं।

  - id: chennai
    name: Chennai
    active: true
    policeHotline: 112
    gstStateCode: 33
    center: 13.0604, 80.2496
    minutesPer10Km: 30
    # Takes in the airport, Tambaram, Maraimalai Nagar, Kelambakkam, Avadi and Minjur.
    serviceArea:
      - 13.32, 80.16
      - 13.32, 80.38
      - 13.05, 80.33
      - 12.75, 80.28
      - 12.72, 80.12
      - 12.71, 79.98
      - 12.92, 79.96
      - 13.16, 79.95
      - 13.22, 80.07
    driverMinFactor: 0.8
    driverMaxFactor: 1.2
    fares:
      local:
        hatchback: { baseFare: 50, perKm: 14, perMin: 1, minFare: 100 }
        sedan: { baseFare: 60, perKm: 16, perMin: 1, minFare: 120 }
        suv: { baseFare: 90, perKm: 21, perMin: 1.5, minFare: 170 }
      outstation:
        hatchback: { baseFare: 300, perKm: 12, perMin: 0, minFare: 1200 }
        sedan: { baseFare: 350, perKm: 13, perMin: 0, minFare: 1400 }
        suv: { baseFare: 450, perKm: 18, perMin: 0, minFare: 2000 }
    rentalPackages:
      - kind: hourly
        hours: 1
        includedKm: 10
        hatchback: { price: 250, extraKm: 10, extraHour: 120 }
        sedan: { price: 280, extraKm: 12, extraHour: 140 }
        suv: { price: 420, extraKm: 18, extraHour: 200 }
      - kind: hourly
        hours: 2
        includedKm: 20
        hatchback: { price: 450, extraKm: 10, extraHour: 120 }
        sedan: { price: 500, extraKm: 12, extraHour: 140 }
        suv: { price: 750, extraKm: 18, extraHour: 200 }
      - kind: half_day
        hours: 4
        includedKm: 40
        hatchback: { price: 750, extraKm: 10, extraHour: 120 }
        sedan: { price: 800, extraKm: 12, extraHour: 140 }
        suv: { price: 1300, extraKm: 18, extraHour: 200 }
      - kind: full_day
        hours: 8
        includedKm: 80
        hatchback: { price: 1400, extraKm: 10, extraHour: 120 }
        sedan: { price: 1500, extraKm: 12, extraHour: 140 }
        suv: { price: 2000, extraKm: 18, extraHour: 200 }
    pickupNotes:
      airport:
        en: Meet your driver at the cab pickup area outside arrivals. If you see our counter, its staff can help.
        hi: आगमन के बाहर कैब पिकअप क्षेत्र में अपने ड्राइवर से मिलें। हमारा काउंटर दिखे तो वहाँ के कर्मचारी मदद कर सकते हैं।
      station:
        en: Meet your driver at the cab pickup area outside the station, and call to agree on the exit.
        hi: स्टेशन के बाहर कैब पिकअप क्षेत्र में अपने ड्राइवर से मिलें, और कॉल करके निकास तय कर लें।
    pickupPoints:
      - name: Chennai airport
        at: 12.9822, 80.1637
        radiusM: 300
        note:
          en: At Chennai airport, follow the signs from arrivals to cab pickup. If you see our counter, its staff can help.
          hi: चेन्नई एयरपोर्ट पर आगमन से कैब पिकअप के संकेतों के साथ चलें। हमारा काउंटर दिखे तो वहाँ के कर्मचारी मदद कर सकते हैं।

  - id: kolkata
    name: Kolkata
    active: true
    policeHotline: 112
    gstStateCode: 19
    center: 22.5646, 88.3517
    minutesPer10Km: 35
    # Takes in Howrah, the airport, Salt Lake, New Town, Barasat, Baruipur and the Hooghly banks up to Kalyani.
    serviceArea:
      - 23.01, 88.34
      - 23.01, 88.51
      - 22.76, 88.56
      - 22.56, 88.58
      - 22.33, 88.52
      - 22.32, 88.30
      - 22.43, 88.13
      - 22.60, 88.14
      - 22.74, 88.25
    driverMinFactor: 0.8
    driverMaxFactor: 1.2
    fares:
      local:
        hatchback: { baseFare: 40, perKm: 13, perMin: 1, minFare: 80 }
        sedan: { baseFare: 50, perKm: 15, perMin: 1, minFare: 100 }
        suv: { baseFare: 80, perKm: 20, perMin: 1.5, minFare: 160 }
      outstation:
        hatchback: { baseFare: 300, perKm: 12, perMin: 0, minFare: 1200 }
        sedan: { baseFare: 350, perKm: 13, perMin: 0, minFare: 1400 }
        suv: { baseFare: 450, perKm: 18, perMin: 0, minFare: 2000 }
    rentalPackages:
      - kind: hourly
        hours: 1
        includedKm: 10
        hatchback: { price: 250, extraKm: 10, extraHour: 120 }
        sedan: { price: 280, extraKm: 12, extraHour: 140 }
        suv: { price: 420, extraKm: 18, extraHour: 200 }
      - kind: hourly
        hours: 2
        includedKm: 20
        hatchback: { price: 450, extraKm: 10, extraHour: 120 }
        sedan: { price: 500, extraKm: 12, extraHour: 140 }
        suv: { price: 750, extraKm: 18, extraHour: 200 }
      - kind: half_day
        hours: 4
        includedKm: 40
        hatchback: { price: 750, extraKm: 10, extraHour: 120 }
        sedan: { price: 800, extraKm: 12, extraHour: 140 }
        suv: { price: 1300, extraKm: 18, extraHour: 200 }
      - kind: full_day
        hours: 8
        includedKm: 80
        hatchback: { price: 1400, extraKm: 10, extraHour: 120 }
        sedan: { price: 1500, extraKm: 12, extraHour: 140 }
        suv: { price: 2000, extraKm: 18, extraHour: 200 }
    pickupNotes:
      airport:
        en: Meet your driver at the cab pickup area outside arrivals. If you see our counter, its staff can help.
        hi: आगमन के बाहर कैब पिकअप क्षेत्र में अपने ड्राइवर से मिलें। हमारा काउंटर दिखे तो वहाँ के कर्मचारी मदद कर सकते हैं।
      station:
        en: Meet your driver at the cab pickup area outside the station, and call to agree on the exit.
        hi: स्टेशन के बाहर कैब पिकअप क्षेत्र में अपने ड्राइवर से मिलें, और कॉल करके निकास तय कर लें।
    pickupPoints:
      - name: Kolkata airport
        at: 22.6453, 88.4388
        radiusM: 500
        note:
          en: At Kolkata airport, follow the signs from arrivals to cab pickup. If you see our counter, its staff can help.
          hi: कोलकाता एयरपोर्ट पर आगमन से कैब पिकअप के संकेतों के साथ चलें। हमारा काउंटर दिखे तो वहाँ के कर्मचारी मदद कर सकते हैं।

# To offer a promo, remove the "# " that starts each line of the example.
promos:
#   - code: WELCOME20
#     title: 20% off your ride
#     terms: Up to Rs 100 off.
#     discountPct: 20
#     maxDiscount: 100
#     validTo: 2030-03-31 # The last day, or a day and a time such as 2030-03-31 18:00.
#     cityIds: [mumbai, delhi] # Leave out for every city.
#     usesPerRider: 1 # Leave out for no limit.
#     listed: true # false keeps the code out of the app's list. It still works when typed.
