{% extends "legal/base.html" %}
{% block title %}Contact us{% endblock %}
{% block content %}
<p>For help with your account or the app, write to {{ operator_name }} at {{ contact_link }}.</p>
<p>For questions about your exercise, open the <strong>Coach</strong> tab in the app.</p>
<p><strong>We are not an emergency service.</strong> If you need urgent help, call your local emergency number.</p>
{% endblock %}
