// The Mustache template of the A5 sheet. Only the generated QR code is inserted without escaping.

export const SHEET_PARTIALS = {
  fitted: `<p class="fitted" style="width: {{widthMm}}mm; height: {{heightMm}}mm; font-size: {{fontSizePt}}pt; line-break: {{lineBreak}}"><bdi>{{text}}</bdi></p>`,
};

export const SHEET_TEMPLATE = `
<article class="sheet">
  <header>
    <div class="row">
      <p class="eyebrow"><span class="brand">Topside</span> · Emergency action plan</p>
      {{#revisionDate}}<p class="caption">Revised {{revisionDate}}</p>{{/revisionDate}}
    </div>
    <div class="heavy">{{#name}}{{>fitted}}{{/name}}</div>
    <div class="row">
      {{#siteOrVessel}}{{>fitted}}{{/siteOrVessel}}
      <p class="caption region">{{regionName}}</p>
    </div>
  </header>

  <section class="calls">
    <div class="call local">
      <h2>Local emergency</h2>
      <div class="heavy">{{#localNumber}}{{>fitted}}{{/localNumber}}</div>
    </div>
    <div class="call">
      <h2>At sea, no signal</h2>
      <div class="row">
        <p class="mayday">Mayday<br>on VHF<br>channel</p>
        <p class="heavy channel">{{distressChannel}}</p>
      </div>
    </div>
    <div class="call hotline">
      <div class="row"><h2>Dive hotline</h2><p>{{hotlineLabel}}</p></div>
      <div class="heavy">{{#hotlineNumber}}{{>fitted}}{{/hotlineNumber}}</div>
    </div>
  </section>

  <section class="row radio">
    {{#radioDetails}}<div><p class="eyebrow">{{label}}</p>{{>fitted}}</div>{{/radioDetails}}
  </section>

  <section class="panel">
    {{#equipment}}<div class="row"><h3>{{label}}</h3>{{>fitted}}</div>{{/equipment}}
  </section>

  <section class="care-column">
    {{#nearestChamber}}
    <div class="care">
      <div class="row"><h3>{{label}}</h3><p class="eyebrow pill">Call first</p></div>
      {{>fitted}}
    </div>
    {{/nearestChamber}}
    {{#evacRoute}}<div class="care"><h3>{{label}}</h3>{{>fitted}}</div>{{/evacRoute}}
  </section>

  {{#qrSvg}}<div class="qr" role="img" aria-label="QR code of this plan">{{{qrSvg}}}</div>{{/qrSvg}}
  {{^qrSvg}}<div class="qr missing">The QR code appears when the form is complete.</div>{{/qrSvg}}

  <footer class="row">
    <p class="caption">This sheet does not replace calling for help,<br>or first-aid and oxygen training.</p>
    <p class="scan">Put these numbers on your phone:<br><span class="heavy">Topside app, Plans, Scan sheet</span></p>
  </footer>
</article>`;
