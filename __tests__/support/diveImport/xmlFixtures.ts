// Small dive logs in each XML format. A test overrides only the part that it checks.
export function writeSubsurfaceDive({
  attributes = "date='2026-03-14' time='09:30:00' duration='30:00 min'",
  cylinders = '',
  computer = '',
  events = '',
  samples = `<sample time='0:00 min' depth='0.0 m' />
    <sample time='2:00 min' depth='18.5 m' />
    <sample time='20:00 min' depth='18.5 m' />
    <sample time='31:00 min' depth='0.0 m' />`,
} = {}) {
  return `<dive ${attributes}>${cylinders}
    <divecomputer ${computer}>${events}${samples}</divecomputer>
  </dive>`;
}

export function writeSubsurfaceLog(...dives) {
  return `<divelog program='subsurface' version='3'>\n<dives>${dives.join('\n')}</dives>\n</divelog>`;
}

export function writeSubsurface(diveParts = {}) {
  return writeSubsurfaceLog(writeSubsurfaceDive(diveParts));
}

/** Each point is `[tS, depthM]`. */
export function writeSubsurfaceSamples(points) {
  return points.map(([tS, depthM]) => `<sample time='0:${tS} min' depth='${depthM} m'/>`).join('');
}

export function writeUddfDocument({
  mixes = '<mix id="deco"><o2>0.5</o2></mix><mix id="bottom"><o2>0.18</o2><he>0.45</he></mix>',
  header = '<informationbeforedive><datetime>2026-03-14T09:30:00Z</datetime></informationbeforedive>',
  tanks = '',
  atStart = '',
  atDepth = '',
} = {}) {
  return `<?xml version="1.0"?><uddf xmlns="http://www.streit.cc/uddf/3.2/" version="3.2.0">
    <gasdefinitions>${mixes}</gasdefinitions>
    <profiledata><repetitiongroup><dive>${header}${tanks}<samples>
      <waypoint><depth>0</depth><divetime>0</divetime>${atStart}</waypoint>
      <waypoint><depth>18.5</depth><divetime>120.0</divetime>${atDepth}</waypoint>
      <waypoint><depth>0</depth><divetime>1860</divetime></waypoint>
    </samples><informationafterdive><diveduration>1800</diveduration></informationafterdive>
    </dive></repetitiongroup></profiledata></uddf>`;
}

export function writeShearwaterXml({
  startDate = '3/14/2026 9:30:00 AM',
  header = '',
  times = [0, 120_000, 1_860_000],
  depths = [0, 18.5, 0],
  oxygenFractions = [0.32, 0.32, 0.32],
  circuits = ['OC/BO', 'OC/BO', 'OC/BO'],
} = {}) {
  const records = times.map(
    (time, index) => `<diveLogRecord>
      <currentTime>${time}</currentTime><currentDepth>${depths[index]}</currentDepth>
      <averagePPO2>1.29999995</averagePPO2><fractionO2>${oxygenFractions[index]}</fractionO2>
      <currentCircuitSetting>${circuits[index]}</currentCircuitSetting><sac>AI is off</sac>
    </diveLogRecord>`,
  );
  return `<?xml version="1.0" encoding="utf-16"?><dive version="3"><diveLog>
    <startDate>${startDate}</startDate><maxTime>1800</maxTime>${header}
    <diveLogRecords>${records.join('')}</diveLogRecords></diveLog></dive>`;
}

export function writeMacDive({ units = 'Metric', gases = '', events = '' } = {}) {
  return `<!DOCTYPE dives SYSTEM "macdive_logbook.dtd"><dives><units>${units}</units><dive>
    <date>2026-03-14 09:30:00</date><duration>1800</duration><gases>${gases}</gases><samples>
      <sample><time>0.00</time><depth>0</depth></sample>
      <sample><time>120.00</time><depth>18.5</depth></sample>
      <sample><time>1860.00</time><depth>0</depth></sample>
    </samples><events>${events}</events></dive></dives>`;
}

export function writeSuuntoDm({
  extra = '',
  samples = `<Dive.Sample><Ceiling i:nil="true"/><Depth>0</Depth><Time>0</Time></Dive.Sample>
    <Dive.Sample><Depth>18.5</Depth><Time>120</Time></Dive.Sample>`,
} = {}) {
  return `<Dive xmlns="http://schemas.datacontract.org/2004/07/Suunto.Diving.Dal">
    <DiveSamples>${samples}</DiveSamples><Duration>1800</Duration>${extra}
    <StartTime>2026-03-14T09:30:00.25</StartTime></Dive>`;
}

export function writeSuuntoSdm({ extra = '' } = {}) {
  return `<SUUNTO><MSG><DATE>14.03.2026</DATE><TIME>09:30:00</TIME><DIVETIMESEC>1800</DIVETIMESEC>
    <SAMPLE><SAMPLETIME>0</SAMPLETIME><DEPTH>0</DEPTH></SAMPLE>
    <SAMPLE><SAMPLETIME>120</SAMPLETIME><DEPTH>18,5</DEPTH></SAMPLE>${extra}</MSG></SUUNTO>`;
}

export function writeDivingLog({ pointDepth = 18.5 } = {}) {
  return `<Divinglog><Logbook><Dive><Divedate>2026-03-14</Divedate><Entrytime>09:30</Entrytime>
    <Divetime>30.00</Divetime><Depth>18.5</Depth><O2>32</O2><He></He><Profile>
      <P Time="60"><Depth>0</Depth></P><P Time="120"><Depth>${pointDepth}</Depth></P>
    </Profile></Dive></Logbook></Divinglog>`;
}

/** One dive, at 09:30 on 14 March 2026, to 18.5 m for 30 minutes. */
export const XML_BY_FORMAT = {
  UDDF: writeUddfDocument(),
  Subsurface: writeSubsurface(),
  'Shearwater XML': writeShearwaterXml(),
  MacDive: writeMacDive(),
  'Suunto DM5': writeSuuntoDm(),
  'Suunto Dive Manager': writeSuuntoSdm(),
  'Diving Log': writeDivingLog(),
};
