-- Up Migration

-- Controllers and manuals write one code as "E12", "e-12" or "E 12".
CREATE FUNCTION fold_fault_code(code text) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN regexp_replace(fold_text(code), '[ ._:/\u2010-\u2015\u2212-]', '', 'g');

CREATE TABLE fault_codes (
  code text NOT NULL,
  folded_code text COLLATE "C" GENERATED ALWAYS AS (fold_fault_code(code)) STORED PRIMARY KEY,
  title text NOT NULL,
  folded_title text NOT NULL GENERATED ALWAYS AS (fold_text(title)) STORED,
  cause text NOT NULL DEFAULT '',
  remedy text NOT NULL DEFAULT ''
);

-- causes and checks hold one item per line, as a spreadsheet cell does.
CREATE TABLE common_faults (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  symptom text NOT NULL,
  folded_symptom text NOT NULL GENERATED ALWAYS AS (fold_text(symptom)) STORED UNIQUE,
  causes text NOT NULL DEFAULT '',
  checks text NOT NULL DEFAULT ''
);

-- model is not a foreign key, because dryers and controllers have manuals too.
CREATE TABLE manuals (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  model text NOT NULL,
  title text NOT NULL,
  size_bytes integer NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE UNIQUE INDEX manuals_title_key ON manuals (fold_text(model), fold_text(title));

INSERT INTO common_faults (symptom, causes, checks)
SELECT symptom, array_to_string(causes, E'\n'), array_to_string(checks, E'\n')
FROM (VALUES
  (
    'Compressor does not start',
    ARRAY[
      'Emergency stop pressed, or a trip not reset',
      'Supply phase missing or in the wrong order',
      'Control fuse blown or control transformer failed',
      'Line pressure still above the restart setting'
    ],
    ARRAY[
      'Read the controller: in standby the machine can start by itself at any moment.',
      'Release the emergency stop and look up any stored trip before resetting it.',
      'Measure all three phases and look at the phase-sequence relay.',
      'Isolate the supply, then test the control fuses and the door switches.'
    ]
  ),
  (
    'Discharge temperature too high',
    ARRAY[
      'Oil level low, or oil aged or of the wrong grade',
      'Cooler fins clogged or cooling fan stopped',
      'Thermostatic valve stuck in bypass',
      'Oil filter blocked',
      'Hot exhaust air drawn back into the intake'
    ],
    ARRAY[
      'Read the oil level at the sight glass as the manual prescribes.',
      'Measure the air at the cooling inlet; most packages are rated for 40 to 45 °C.',
      'Confirm that the fan turns the right way, then stop the machine and clean the cooler.',
      'Compare the cooler''s oil pipes with an infrared thermometer. A cool cooler on a hot machine points to the thermostatic valve.',
      'Compare the sensor with a reference thermometer before changing other parts.'
    ]
  ),
  (
    'Oil in the compressed air',
    ARRAY[
      'Oil overfilled',
      'Scavenge line or its orifice blocked',
      'Separator element torn, saturated or badly seated',
      'Minimum-pressure valve opening too early'
    ],
    ARRAY[
      'Look for oil flow in the scavenge sight glass while the machine is loaded.',
      'Confirm that the vessel holds its minimum pressure, usually about 4 bar, when the line is empty.',
      'Stop, vent the vessel and drain any oil above the maximum mark.',
      'Clean the scavenge orifice and confirm that the tube reaches the bottom of the element.',
      'Replace a damaged element, and keep the earthing staples in its gasket.'
    ]
  ),
  (
    'Line pressure too low',
    ARRAY[
      'Demand or leaks exceed the compressor''s delivery',
      'Air filter, separator or line filters blocked',
      'Intake valve not opening fully',
      'Belts slipping',
      'Blowdown valve venting while loaded'
    ],
    ARRAY[
      'Close the outlet valve slowly. If the machine reaches its unload pressure, suspect demand or leaks first.',
      'Time how long the air tank takes to fill, and compare that with the rated delivery.',
      'Compare the pressure before and after the separator, the dryer and each filter.',
      'Listen at the blowdown silencer for escaping air under load.',
      'Isolate the machine, then inspect the air filter and the belt tension.'
    ]
  ),
  (
    'Compressor runs but does not load',
    ARRAY[
      'Loading solenoid not energised, or its coil open',
      'Intake valve stuck closed',
      'Control air line leaking or blocked',
      'Minimum-pressure valve stuck open, so that no control pressure builds'
    ],
    ARRAY[
      'Confirm that line pressure is below the load setting and that no remote control holds the machine unloaded.',
      'Measure the voltage at the solenoid when the controller shows Loaded.',
      'Close the outlet valve. If the machine now loads, service the minimum-pressure valve.',
      'Stop and vent the machine, then inspect the control lines and the intake valve piston.'
    ]
  ),
  (
    'Compressor does not unload',
    ARRAY[
      'Air demand keeps pressure below the unload setting',
      'Intake valve stuck open or its seat worn',
      'Loading solenoid stuck',
      'Pressure sensor reading low, or its line blocked'
    ],
    ARRAY[
      'Stop the machine at once if pressure keeps rising above the unload setting.',
      'Compare the displayed pressure with a calibrated gauge.',
      'Confirm that the solenoid loses its voltage at the unload pressure.',
      'Vent the machine, then clean the intake valve and renew its seals.'
    ]
  ),
  (
    'Safety valve blows',
    ARRAY[
      'Separator element blocked',
      'Minimum-pressure valve stuck closed',
      'Unload pressure set above the machine''s rating',
      'Intake valve not closing',
      'Safety valve opening below its marked pressure'
    ],
    ARRAY[
      'Stop the machine. Never plug or adjust a safety valve.',
      'Compare the unload setting with the nameplate and the valve''s marked pressure.',
      'Look up the last separator pressure drop; about 1 bar means that the element is due.',
      'Vent the vessel and inspect the minimum-pressure and intake valves.',
      'Replace a valve that opens early with a certified one of the same rating.'
    ]
  ),
  (
    'Motor trips on overload',
    ARRAY[
      'Supply voltage low or unbalanced',
      'Working pressure set too high',
      'Separator element blocked',
      'Loose terminal or worn contactor',
      'Motor or air-end bearings failing'
    ],
    ARRAY[
      'Measure the current in each phase under load and compare it with the nameplate.',
      'Measure the three line voltages under load; they should agree within about 2%.',
      'Compare vessel pressure with line pressure.',
      'Isolate the supply, tighten the terminals and verify the overload setting.',
      'Turn the vented air end by hand; it should move without tight spots.'
    ]
  ),
  (
    'Loading and unloading too often',
    ARRAY[
      'Load and unload pressures set too close together',
      'Air tank too small, or full of condensate',
      'Restriction between the compressor and the tank'
    ],
    ARRAY[
      'Count the load cycles over ten minutes and compare them with the maker''s limit.',
      'Drain the air tank.',
      'Compare outlet and tank pressure under load to find a blocked filter or a half-closed valve.',
      'Widen the pressure band within the machine''s rating, or add tank volume.'
    ]
  ),
  (
    'Water in the oil',
    ARRAY[
      'Short or light runs that never warm the oil',
      'Thermostatic valve stuck open to the cooler',
      'Very humid intake air'
    ],
    ARRAY[
      'Read the temperature history; long periods below about 70 °C let water condense.',
      'After several hours at rest, vent the vessel and open its drain until clean oil appears.',
      'Test the thermostatic element in hot water against its marked temperature.',
      'Change milky oil together with the oil filter, and arrange longer loaded runs.'
    ]
  ),
  (
    'Water in the air lines',
    ARRAY[
      'Condensate drain blocked or without power',
      'Dryer off, bypassed or overloaded',
      'Aftercooler fouled',
      'Pipes colder than the dryer''s dew point'
    ],
    ARRAY[
      'Press the test button on each drain and watch for discharge.',
      'Confirm that the dryer''s bypass is closed, and read its dew point.',
      'Compare the dryer''s inlet temperature and flow with its rating.',
      'Clean the aftercooler and the dryer''s condenser.'
    ]
  ),
  (
    'Oil sprays from the air filter at shutdown',
    ARRAY[
      'Check valve in the intake not sealing',
      'Oil stop valve stuck open',
      'Machine stopped under load by the emergency stop or a power cut'
    ],
    ARRAY[
      'Ask how the machine is stopped; the normal stop button unloads it first.',
      'Confirm that vessel pressure falls during the stop delay.',
      'Vent the machine and inspect the intake valve''s seat and the oil stop valve.',
      'Replace an air filter that is soaked with oil.'
    ]
  ),
  (
    'Unusual noise or vibration',
    ARRAY[
      'Motor or air-end bearings worn',
      'Coupling insert worn, or pulleys out of line',
      'Mounts, guards or panels loose',
      'Fan blade damaged or dirty'
    ],
    ARRAY[
      'Stop at once for grinding or knocking from the air end.',
      'Measure vibration at each bearing and compare it with the last report.',
      'Isolate the machine, then inspect the coupling or belts, the mounts and the fan.',
      'Cut open the used oil filter and look for metal particles.'
    ]
  ),
  (
    'Inverter overheats',
    ARRAY[
      'Cabinet filter mats or heat sink clogged',
      'Inverter or cabinet fan failed',
      'Room too hot',
      'Switching frequency set too high for the load'
    ],
    ARRAY[
      'Read the heat-sink temperature and the output current from the inverter.',
      'Confirm that every cabinet fan turns, and change the filter mats.',
      'Isolate the supply, wait the marked discharge time and verify zero DC bus voltage before cleaning the heat sink.',
      'Compare the switching frequency with the factory setting.'
    ]
  ),
  (
    'Oil leaks inside the enclosure',
    ARRAY[
      'Air-end shaft seal worn',
      'Hose hardened or fitting loose',
      'Oil filter gasket pinched',
      'Oil cooler cracked'
    ],
    ARRAY[
      'Clean the area, run the machine briefly and find the highest wet point. Never feel for a leak by hand.',
      'Look under the drive shaft for oil thrown off the seal.',
      'Stop and vent the machine before tightening a fitting or changing a hose.',
      'Top up with the same oil, and note the amount.'
    ]
  ),
  (
    'Separator element blocks early',
    ARRAY[
      'Oil oxidised by heat or used too long',
      'Different oils mixed',
      'Dust passing a damaged air filter',
      'Solvent or other fumes in the intake air'
    ],
    ARRAY[
      'Take an oil sample; dark colour, a burnt smell or varnish means that it has aged.',
      'Ask which oil was used for topping up.',
      'Look for dust on the clean side of the air filter and its hose.',
      'Flush the circuit, then change the oil, the oil filter and the element together.'
    ]
  ),
  (
    'Belts squeal or wear quickly',
    ARRAY[
      'Tension too low or too high',
      'Pulleys out of line or their grooves worn',
      'Oil on the belts',
      'Old and new belts mixed'
    ],
    ARRAY[
      'Isolate the machine and measure the tension against the manual''s value.',
      'Lay a straightedge across both pulleys.',
      'Repair any oil leak, then replace the belts as a matched set.',
      'Measure the tension again after the first hours of running.'
    ]
  ),
  (
    'Vessel stays pressurised after stopping',
    ARRAY[
      'Blowdown valve stuck or its silencer blocked',
      'Check valve in the minimum-pressure valve letting line air back in'
    ],
    ARRAY[
      'Do not open the oil filler or restart until the vessel gauge reads zero.',
      'Close the outlet valve. If the pressure now falls, service the minimum-pressure valve.',
      'Otherwise vent the vessel as the manual prescribes, and clean the blowdown valve and its silencer.'
    ]
  )
) AS built_in (symptom, causes, checks);
